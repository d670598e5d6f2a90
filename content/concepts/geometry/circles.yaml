body: |
  Every point of a circle is one **radius**, $r$, from the center, and the **diameter**, $d$, goes twice as far, all the way across. Roll any circle through one turn and it travels its **circumference**: a little more than 3 diameters. That number is $\pi$, about 3.14, so the circumference is $2\pi r$.

  ### Why the area uses the radius twice

  Cut the circle into very thin slices. Each is nearly a triangle with height $r$, and their bases add up to the circumference. So the area is

  $$\frac{1}{2} \times 2\pi r \times r = \pi r^2.$$

  Doubling the radius doubles the circumference but makes the area 4 times as large.

  A **ring** lies between two circles with one center. Each unit of its width makes the outer edge $2\pi$ longer than the inner edge.

  ### Take a share

  A $60^\circ$ **sector**, or slice, is $\frac{60}{360} = \frac{1}{6}$ of a circle. It gets that share of the area, and its curved edge, an **arc**, gets that share of the circumference. Its area is also half of its arc times its radius.

  Arcs with equal radii join into one, so add their angles.

  ### Touching circles

  Join the centers. That line passes through the touching point, so the centers are apart by:

  - the **sum** of the radii, for circles side by side;
  - the **difference** of the radii, for one inside the other.

  ### Rolling and swinging

  A rolling wheel lays its rim along the ground, length for length. Anything that pivots draws an arc, so find its **center, radius and angle**. When a wheel rolls over a corner, its center swings around that corner.

  For a missing angle or length, draw radii to the ends of the arc. Look for a right triangle or an equilateral one.
figure:
  type: geometry
  altText: A circle rolls through one turn. Its track is as long as three diameters and a little more.
  points: {o: [0, 1], p: [6.283, 1]}
  shapes:
    - {circle: o, r: 1, fill: light, color: orange, width: thick}
    - {circle: p, r: 1, fill: none, dashed: true, color: gray}
    - {line: [[-1, 1], [1, 1]], label: d, side: n}
    - {line: [[0, 0], [6.283, 0]], color: orange, width: thick}
    - {line: [[1.6, 1], [4.7, 1]], arrow: true, width: thin, label: one turn, side: n}
    - {dots: [[0, 0], [6.283, 0]]}
    - {dimension: [[0, 0], [2, 0]], label: d, side: s}
    - {dimension: [[2, 0], [4, 0]], label: d, side: s}
    - {dimension: [[4, 0], [6, 0]], label: d, side: s}
widget:
  type: circleSector
  radius: 3
  angle: 240
  adjustable: [radius, angle]
  challenge:
    prompt: Make a slice with the same arc, $4\pi$, but twice the area.
    success: Twice the radius needs only half the angle for the same arc. The area is half the arc times the radius, so it doubles.
    arc: 4
    area: 12
recognitionCues:
  - Something rolls, swings or sweeps around a fixed point.
  - Circles touch, and their centers are marked or easy to join.
  - An outline is made of arcs, or the answer choices contain $\pi$.
commonMistakes:
  - Putting the diameter into a formula that needs the radius.
  - Mixing up $2\pi r$, a length, with $\pi r^2$, an area.
  - Squaring a ring's width. Radii 5 and 3 give $25\pi - 9\pi = 16\pi$, not $4\pi$.
  - Leaving the two straight edges out of a sector's perimeter.
examples:
  - gradeBand: 6-8
    stem: A tricycle's front wheel has radius 10 inches, and its back wheels have radius 6 inches. On a straight ride down a hallway, the front wheel makes 9 turns. How many turns does a back wheel make?
    figure:
      type: geometry
      altText: A wheel of radius 6 and a wheel of radius 10 stand on the same floor.
      points: {a: [0, 6], b: [20, 10]}
      shapes:
        - {circle: a, r: 6, fill: light}
        - {circle: b, r: 10, fill: light}
        - {line: [[-8, 0], [32, 0]]}
        - {line: [a, [0, 0]], label: 6, side: e}
        - {line: [b, [20, 0]], label: 10, side: e}
        - {dots: a b}
    steps:
      - text: Both wheels cover the same distance, and each turn lays one circumference along the floor.
      - text: How many inches long is the ride?
        checkpoint:
          options:
            - {text: $180\pi$, correct: true, feedback: 'Each of the 9 turns covers $2\pi \times 10 = 20\pi$.'}
            - {text: $900\pi$, feedback: 'That uses the area, $\pi r^2$. Only the rim rolls on the floor.'}
      - text: A back wheel covers $2\pi \times 6 = 12\pi$ inches in each turn.
      - text: It makes $\frac{180\pi}{12\pi} = 15$ turns.
  - gradeBand: 6-8
    stem: A wiper is 18 inches long, and its rubber blade covers the outer 12 inches. In one sweep, its tip travels $12\pi$ inches. What area does the blade wipe?
    figure:
      type: geometry
      altText: A wiper sweeps a band between 6 and 18 inches from its pivot. The outer arc is 12 pi long.
      points: &wiperPoints {o: [0, 0], a: {polar: [6, 30]}, b: {polar: [18, 30]}, c: {polar: [18, 150]}, d: {polar: [6, 150]}}
      shapes:
        - &wipedBand {region: [a, b, {arc: o, to: c}, d, {arc: o, to: a, clockwise: true}], fill: shade}
        - {line: o a, label: 6, side: se}
        - {line: a b, width: thick, label: 12, side: se}
        - {line: o d, dashed: true, width: thin}
        - {dots: [o]}
        - {text: 12π, at: [0, 18], side: n}
    steps:
      - text: A full turn would wipe a whole ring. Find the area of that ring, then take the share that one sweep covers.
        figure:
          type: geometry
          altText: The wiped band is part of a ring with inner radius 6 and outer radius 18.
          points: *wiperPoints
          shapes:
            - {circle: o, r: 18, fill: cream, color: orange, dashed: true}
            - {circle: o, r: 6, fill: white, color: orange, dashed: true}
            - *wipedBand
            - {line: o a, label: 6, side: se}
            - {line: a b, width: thick, label: 12, side: se}
            - {dots: [o]}
            - {text: 12π, at: [0, 18], side: n}
      - text: What is the area of the whole ring?
        checkpoint:
          options:
            - {text: $144\pi$, feedback: 'That squares the width, 12. Square each radius first, then subtract.'}
            - {text: $288\pi$, correct: true, feedback: 'The radii are 18 and 6, and $18^2 - 6^2 = 288$.'}
            - {text: $324\pi$, feedback: 'That includes the inner circle, which the blade never touches.'}
      - text: In a full turn the tip would travel $2\pi \times 18 = 36\pi$ inches. It travels $12\pi$, which is one third of that.
      - text: The blade wipes one third of $288\pi$, which is $96\pi$ square inches.
  - gradeBand: 6-8
    stem: Two round pancakes, with centers $A$ and $B$, touch each other and the rim of a pan. The pan has center $O$ and radius 12 cm. If $OA = 8$ cm and $OB = 7$ cm, how long is $AB$?
    figure:
      type: geometry
      altText: Two circles with centers A and B touch each other inside a large circle with center O. OA is 8 and OB is 7.
      points: &panPoints {O: [0, 0], A: {polar: [8, 126.7]}, B: {polar: [7, 53.3]}, p: {polar: [12, 126.7]}, q: {polar: [12, 53.3]}, t: {between: A B, ratio: 0.4444}}
      labels: &panLabels {O: s, A: sw, B: se}
      shapes:
        - {circle: O, r: 12, fill: white}
        - {circle: A, r: 4, fill: light}
        - {circle: B, r: 5, fill: light}
        - {line: A O B}
        - {text: 8, at: [-2.5, 1.4]}
        - {text: 7, at: [3.3, 2.5]}
        - {dots: O A B}
    steps:
      - text: Touching circles turn distances into radii. Extend $OA$ and it reaches the point where that pancake touches the rim, 12 cm from $O$. So does $OB$.
        figure:
          type: geometry
          altText: OA and OB are extended to the rim. Each extension is a radius of a pancake.
          points: *panPoints
          labels: *panLabels
          shapes:
            - {circle: O, r: 12, fill: white}
            - {circle: A, r: 4, fill: light}
            - {circle: B, r: 5, fill: light}
            - {line: A O B}
            - {line: A p, color: orange, width: thick}
            - {line: B q, color: orange, width: thick}
            - {text: 8, at: [-2.5, 1.4]}
            - {text: 7, at: [3.3, 2.5]}
            - {dots: O A B}
      - text: What are the radii of the two pancakes?
        checkpoint:
          options:
            - {text: 2 and 2.5, feedback: 'Each extension starts at a center, so it is already a radius. Do not halve it.'}
            - {text: 4 and 3.5, feedback: '$OA$ and $OB$ are not diameters. Use what is left of the 12 cm.'}
            - {text: 4 and 5, correct: true, feedback: They are $12 - 8 = 4$ and $12 - 7 = 5$.}
      - text: The pancakes touch side by side, so $AB$ is the sum of their radii, $4 + 5 = 9$ cm.
        figure:
          type: geometry
          altText: Segment AB passes through the touching point and is made of radii 4 and 5.
          points: *panPoints
          labels: *panLabels
          shapes:
            - {circle: O, r: 12, fill: white}
            - {circle: A, r: 4, fill: light}
            - {circle: B, r: 5, fill: light}
            - {line: A O B}
            - {line: A t, color: orange, width: thick, label: 4, side: n}
            - {line: t B, color: orange, width: thick, label: 5, side: n}
            - {text: 8, at: [-2.5, 1.4]}
            - {text: 7, at: [3.3, 2.5]}
            - {dots: O A B t}
  - gradeBand: 6-8
    stem: A 9-inch cord is fixed to corner $A$ of a spool, an equilateral triangle with 3-inch sides. It starts in line with side $CA$. Lena keeps it tight and winds it all on, past $B$ and then $C$. How far does its free end travel?
    figure:
      type: geometry
      altText: Equilateral triangle ABC with a cord of length 9 that continues side CA beyond A. An arrow shows the cord starting to swing toward B.
      points: &spoolPoints {A: [0, 0], B: [3, 0], C: {polar: [3, 60]}, e: {polar: [9, 240]}}
      labels: {A: nw, B: e, C: n}
      shapes:
        - {polygon: A B C, fill: shade}
        - {line: A e, width: thick, label: 9, side: nw}
        - {arc: A, r: 9, from: 240, to: 275, dashed: true, arrow: true, color: orange}
        - {length: B C, label: 3}
        - {dots: [e]}
    steps:
      - text: The end draws one arc around each corner in turn. The first has center $A$ and radius 9, and it stops when the cord lies along $AB$.
      - text: Through what angle does the cord swing around $A$?
        checkpoint:
          options:
            - {text: $60^\circ$, feedback: That is the angle inside the spool. The cord swings outside it.}
            - {text: $120^\circ$, correct: true, feedback: 'With the $60^\circ$ corner, it fills a straight line.'}
            - {text: $180^\circ$, feedback: Side $AB$ stops the cord before it makes a half turn.}
      - text: Each side uses up 3 inches of cord, so the next arcs have radii 6 and 3. All three have the same angle, a third of a turn.
        figure:
          type: geometry
          altText: The end of the cord follows three 120-degree arcs, with radius 9 around A, radius 6 around B and radius 3 around C.
          points: *spoolPoints
          labels: false
          shapes:
            - {sector: A, r: 9, from: 240, to: 360, fill: cream, width: thin, label: r = 9}
            - {sector: B, r: 6, from: 0, to: 120, fill: cream, width: thin, label: r = 6}
            - {sector: C, r: 3, from: 120, to: 240, fill: cream, width: thin}
            - {text: r = 3, at: [-1.5, 2.6], side: w}
            - {polygon: A B C, fill: shade}
            - {arc: A, r: 9, from: 240, to: 360, color: orange, width: thick}
            - {arc: B, r: 6, from: 0, to: 120, color: orange, width: thick}
            - {arc: C, r: 3, from: 120, to: 240, color: orange, width: thick}
      - text: Three full circles would measure $18\pi + 12\pi + 6\pi = 36\pi$. The end travels a third of that, $12\pi$ inches.
