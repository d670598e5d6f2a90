body: |
  In a right triangle, the **legs** $a$ and $b$ form the right angle, and the **hypotenuse** $c$ lies across from it. The **Pythagorean theorem** says that $a^2 + b^2 = c^2$. To see it, pack four copies of the triangle into the same frame in two ways.

  ### Why the squares match

  Both frames have side $a + b$ and hold the same four triangles. So the space left over is the same: $a^2 + b^2$ in one and $c^2$ in the other.

  With legs 3 and 4, $c^2 = 9 + 16 = 25$. Take the square root to get $c = 5$.

  ### Draw the missing triangle

  Any slanted distance is a hypotenuse. Its legs are how far it goes **across** and how far **up**. If a path bends, try reflecting or sliding its pieces into one straight line.

  When two right triangles share a side, work with that side's **square**. You may never need the root.

  ### Whole-number triples

  A **triple** is three whole numbers that make a right triangle, such as $(3, 4, 5)$, $(5, 12, 13)$, $(8, 15, 17)$ or $(7, 24, 25)$. Their multiples, such as $(6, 8, 10)$, have the same angles and work too.

  To find every triple with a leg of 9, write $c^2 - b^2$ as $(c - b)(c + b) = 81$. So $c$ is halfway between two factors of 81, and $b$ away from each. The pair $3 \times 27$ gives $c = 15$ and $b = 12$. The pair $1 \times 81$ gives $c = 41$ and $b = 40$.

  ### Two special triangles

  Each is named for its angles.

  - **45-45-90** is half of a square. Its sides are $x$, $x$ and $x\sqrt{2}$.
  - **30-60-90** is half of an equilateral triangle. The leg $x$ across from $30^\circ$ is half of the hypotenuse $2x$, and the other leg is $x\sqrt{3}$.
figure:
  type: panels
  altText: Two equal square frames each hold four copies of a right triangle. One leaves squares of area a squared and b squared. The other leaves one tilted square of area c squared.
  between: '='
  panels:
    - type: geometry
      shapes:
        - {rect: [0, 0, 7, 7], fill: shade}
        - {rect: [0, 0, 3, 3], fill: cream, label: a²}
        - {rect: [3, 3, 4, 4], fill: cream, label: b²}
        - {line: [[3, 0], [7, 3]]}
        - {line: [[0, 7], [3, 3]]}
        - {length: [[0, 0], [3, 0]], label: a, side: s}
        - {length: [[3, 0], [7, 0]], label: b, side: s}
    - type: geometry
      shapes:
        - {rect: [0, 0, 7, 7], fill: shade}
        - {polygon: [[3, 0], [7, 3], [4, 7], [0, 4]], fill: cream, label: c²}
        - {length: [[3, 0], [7, 3]], label: c, side: nw}
        - {length: [[0, 0], [3, 0]], label: a, side: s}
        - {length: [[3, 0], [7, 0]], label: b, side: s}
widget:
  type: geoboard
  mode: pythagorean
  columns: 5
  rows: 5
  points: [[4, 0], [0, 4]]
  adjustable: [A, B]
  challenge:
    prompt: Change the legs until the tilted square has area 34.
    success: The squares on the legs add up to $9 + 25 = 34$. The hypotenuse is $\sqrt{34}$, so its square is a whole number even though its length is not.
    area: 34
recognitionCues:
  - You need a slanted length, and you know distances across and up.
  - Something upright meets something level, such as a pole and the ground.
  - Two numbers from a triple appear, such as 8 and 17.
  - There is a $30^\circ$, $45^\circ$ or $60^\circ$ angle, or a regular hexagon.
commonMistakes:
  - Adding the squares when the missing side is a leg. Subtract from the square of the hypotenuse.
  - Stopping at $c^2$ when the question asks for $c$.
  - Using the theorem on a triangle that has no right angle.
examples:
  - gradeBand: 6-8
    stem: A bicycle wheel of radius 13 inches rests on a level street and touches the top edge of a curb 8 inches high. How far from the curb does the wheel touch the street?
    figure:
      type: geometry
      altText: A wheel of radius 13 stands on the street and touches the corner of a curb 8 high.
      points: &wheelPoints {o: [0, 13], g: [0, 0], k: [12, 8], f: [0, 8], h: [12, 0]}
      shapes:
        - {circle: o, r: 13, fill: light}
        - {rect: [12, 0, 7, 8], fill: gray}
        - {line: [[-13, 0], [19, 0]]}
        - {line: o g, label: 13, side: w}
        - {dots: [o]}
        - {length: [[19, 0], [19, 8]], label: 8, side: e}
        - {dimension: g h, label: '?', side: s}
    steps:
      - text: There is no triangle yet, so make one. The radius to the curb's edge is a slanted 13. Use it as a hypotenuse, with one level leg and one upright leg.
        figure:
          type: geometry
          altText: A right triangle has the radius from the center to the curb as its hypotenuse, and a level leg at the height of the curb.
          points: *wheelPoints
          shapes:
            - {circle: o, r: 13, fill: light}
            - {rect: [12, 0, 7, 8], fill: gray}
            - {line: [[-13, 0], [19, 0]]}
            - {line: f g, dashed: true}
            - {polygon: o f k, fill: cream, color: orange}
            - {right: o f k}
            - {length: o k, label: 13, side: ne, color: orange}
            - {dots: [o]}
            - {length: [[19, 0], [19, 8]], label: 8, side: e}
            - {dimension: g h, label: '?', side: s}
      - text: How long is the upright leg?
        checkpoint:
          options:
            - {text: 5 inches, correct: true, feedback: 'The center is 13 inches up, and the edge of the curb is 8 inches up.'}
            - {text: 8 inches, feedback: That is the part of the radius below the triangle.}
            - {text: 13 inches, feedback: That reaches the street. The leg stops at the height of the curb.}
      - text: The missing side is a leg, so subtract. Its square is $13^2 - 5^2 = 144$.
      - text: The wheel touches the street $\sqrt{144} = 12$ inches from the curb.
  - gradeBand: 6-8
    stem: A lopsided tent has an upright pole and two straight sides, 11 feet and 9 feet long. The longer side meets the level ground 7 feet from the pole. How far from the pole does the shorter side meet the ground?
    figure:
      type: geometry
      altText: A pole of height h splits a tent into two right triangles. One has hypotenuse 11 and base 7. The other has hypotenuse 9 and base x.
      points: {a: [-7, 0], f: [0, 0], b: [3, 0], t: [0, 8.485]}
      shapes:
        - {polygon: a b t, fill: light}
        - {line: f t, width: thick, label: h, side: w}
        - {right: t f a}
        - {length: a t, label: 11}
        - {length: b t, label: 9}
        - {length: a f, label: 7, side: s}
        - {length: f b, label: x, side: s}
    steps:
      - text: The pole is a leg of both right triangles, so it links them. Start on the left, where two sides are known.
      - text: What is $h^2$, the square of the pole's height?
        checkpoint:
          options:
            - {text: '16', feedback: That is $(11 - 7)^2$. Square each side before you subtract.}
            - {text: '72', correct: true, feedback: It is $11^2 - 7^2 = 72$.}
            - {text: '170', feedback: 'The 11 is the hypotenuse, so subtract the squares.'}
      - text: Do not take the root, because the other triangle needs only $h^2$. There, $x^2 = 9^2 - 72 = 9$.
      - text: The shorter side meets the ground $\sqrt{9} = 3$ feet from the pole.
  - gradeBand: 6-8
    stem: Noor paddles a kayak 6 km east. She turns $60^\circ$ to her left and paddles 10 km more. How far is she from her start?
    figure:
      type: geometry
      altText: A route goes 6 east, turns 60 degrees left and goes 10 more. A dashed line joins its ends.
      points: &kayakPoints {a: [0, 0], b: [6, 0], c: {polar: [10, 60], from: b}, f: [11, 0]}
      shapes:
        - {line: a b c, width: thick}
        - {line: b f, dashed: true, width: thin, color: gray}
        - {line: a c, dashed: true, label: '?', side: nw}
        - {angle: f b c, label: 60°}
        - {length: a b, label: 6, side: s}
        - {length: b c, label: 10, side: se}
    steps:
      - text: The route has no right angle, so split its slanted part into a move east and a move north. That makes a 30-60-90 triangle with hypotenuse 10.
        figure:
          type: geometry
          altText: A right triangle with a 60-degree angle is drawn under the part of length 10.
          points: *kayakPoints
          shapes:
            - {polygon: b f c, fill: cream, color: orange}
            - {line: a b c, width: thick}
            - {line: a c, dashed: true, label: '?', side: nw}
            - {angle: f b c, label: 60°}
            - {right: b f c}
            - {length: a b, label: 6, side: s}
            - {length: b c, label: 10, side: se}
      - text: How far east does the slanted part take her?
        checkpoint:
          options:
            - {text: 5 km, correct: true, feedback: 'This leg is across from the $30^\circ$ angle, so it is half of 10.'}
            - {text: '$5\sqrt{2}$ km', feedback: 'That would fit a turn of $45^\circ$, which makes the legs equal.'}
            - {text: '$5\sqrt{3}$ km', feedback: 'That is the leg across from $60^\circ$, which points north.'}
      - text: In all she goes $6 + 5 = 11$ km east and $5\sqrt{3}$ km north. The squares of those legs are 121 and $25 \times 3 = 75$.
        figure:
          type: geometry
          altText: One large right triangle has a level leg of 6 plus 5 and an upright leg of 5 root 3.
          points: *kayakPoints
          shapes:
            - {polygon: a f c, fill: cream, color: orange}
            - {line: a b c, width: thick}
            - {right: b f c}
            - {length: a b, label: 6, side: s}
            - {length: b c, label: 10, side: se}
            - {length: b f, label: 5, side: s, color: orange}
            - {length: f c, label: 5√3, side: e, color: orange}
      - text: She is $\sqrt{121 + 75} = 14$ km from her start.
  - gradeBand: 6-8
    stem: In a race along a hall 7 meters wide, Dev starts at $A$, touches the south wall, then the north wall, and finishes at $B$. Distances are in meters. How long is his shortest route?
    figure:
      type: geometry
      altText: A hall 7 wide. A is 2 from the south wall. B is 16 farther along and 3 from the north wall. A dashed route touches both walls.
      points: {A: [0, 2], B: [16, 4]}
      labels: {A: n, B: s}
      shapes:
        - &hallFloor {rect: [-2, 0, 20, 7], fill: light, color: none}
        - &southWall {line: [[-2, 0], [18, 0]], width: thick}
        - &northWall {line: [[-2, 7], [18, 7]], width: thick}
        - {line: [A, [5, 0], [10, 7], B], dashed: true, color: purple}
        - {line: [A, [0, 0]], width: thin, label: 2, side: w}
        - {line: [B, [16, 7]], width: thin, label: 3, side: e}
        - {dots: A B}
        - {text: North, at: [8, 7], side: n}
        - {dimension: [[0, 0], [16, 0]], label: 16, side: s}
        - {dimension: [[18, 0], [18, 7]], label: 7, side: e}
    steps:
      - text: Reflect the first part of the route in the south wall and the last part in the north wall. No length changes, and now the shortest route is one straight line.
        figure:
          type: geometry
          altText: The mirror image of A is 2 beyond the south wall, and that of B is 3 beyond the north wall. A straight line joins the two images.
          points: {A: [0, 2], B: [16, 4], p: [0, -2], q: [16, 10]}
          labels: {A: n, B: s}
          shapes:
            - *hallFloor
            - *southWall
            - *northWall
            - {line: [A, [2.667, 0]], dashed: true, color: purple}
            - {line: [[12, 7], B], dashed: true, color: purple}
            - {line: p q, color: orange, width: thick}
            - {line: [p, [0, 0]], width: thin, label: 2, side: w}
            - {line: [q, [16, 7]], width: thin, label: 3, side: e}
            - {dots: A B}
            - {dots: p q, color: orange}
            - {dimension: [p, [16, -2]], label: 16, side: s}
            - {dimension: [[18, 0], [18, 7]], label: 7, side: e}
      - text: That line goes 16 meters along the hall. How far north does it go?
        checkpoint:
          options:
            - {text: 2 meters, feedback: That is from $A$ to $B$. The line joins their mirror images.}
            - {text: 7 meters, feedback: The line also sticks out beyond both walls.}
            - {text: 12 meters, correct: true, feedback: It climbs $2 + 7 + 3 = 12$.}
      - text: Legs of 12 and 16 belong to a 3-4-5 triangle made 4 times as large. The shortest route is $4 \times 5 = 20$ meters.
