body: |
  A triangle covers **half** of a rectangle with the same base and height. With base 6 and height 4, its area is $\frac{1}{2} \times 6 \times 4 = 12$.

  ### Why half?

  In the first picture, the dashed line splits the rectangle into two smaller ones, and the triangle takes half of each. That line is the **height**. It runs from the tip to the line of the **base** and meets it at a right angle. In a leaning triangle, it can fall outside.

  ### Parallelograms and trapezoids

  A parallelogram has two pairs of parallel sides, and a trapezoid has one. A diagonal cuts either shape into two triangles of the same height. Adding them gives these rules:

  - **Parallelogram:** base times height.
  - **Trapezoid:** the average of the parallel sides, times the height. That average is the width halfway up.

  ### One area, two ways

  Any side of a triangle or parallelogram can be the base, and the area comes out the same. A parallelogram with base 6 and height 2 has area 12. Stand it on its side of length 3, and the height must be $12 \div 3 = 4$. Half the base needs twice the height.

  ### When lengths are missing

  With equal heights, twice the base gives twice the area. With equal bases, watch the heights:

  - Slide the tip **parallel** to the base, and the area stays the same.
  - Move the tip steadily along another line, and the area changes steadily. It is zero where the tip crosses the line of the base.
  - To add two triangles, **add their heights**. On bases of 4, any two heights that total 7 give $\frac{1}{2} \times 4 \times 7 = 14$.
figure:
  type: geometry
  altText: A triangle in a 6 by 4 rectangle. Its height splits it into areas 4 and 8, and the two leftover corners also have areas 4 and 8.
  points: {a: [0, 0], b: [6, 0], c: [6, 4], d: [0, 4], t: [2, 4], f: [2, 0]}
  shapes:
    - {polygon: a b c d, fill: cream}
    - {polygon: a b t, fill: shade}
    - {line: t f, dashed: true}
    - {right: t f b}
    - {text: 4, at: [1.35, 1.2]}
    - {text: 8, at: [3.3, 1.2]}
    - {text: 4, at: [0.65, 2.8], color: orange}
    - {text: 8, at: [4.7, 2.8], color: orange}
    - {dimension: a b, label: base 6, side: s}
    - {dimension: b c, label: "height\n4", side: e}
widget:
  type: geoboard
  mode: triangle
  columns: 7
  rows: 5
  points: [[0, 0], [4, 0], [1, 2]]
  challenge:
    prompt: Slide the dot straight across to the right edge of the grid. Then move it along that edge to double the area.
    success: Leaning does not change the area. Only doubling the height, from 2 to 4, doubles it.
    area: 8
    offset: 7
recognitionCues:
  - You know a distance from a point to a side. That distance is a height.
  - Triangles share a base, or shapes sit between the same parallel lines.
  - The same shape is measured from two different sides.
commonMistakes:
  - Using a slanted side as the height.
  - Forgetting the half. Going backward, double a triangle's area before you divide by its base.
  - Missing that a tip can lie on either side of its base and give the same area.
examples:
  - gradeBand: 3-5
    stem: Mina's felt boat has a triangle for its sail and a trapezoid for its hull. The two pieces have the same area. Lengths are in inches. How long is the bottom of the hull?
    figure:
      type: geometry
      altText: A right-triangle sail with base 8, height 6 and slanted side 10. Below it is a trapezoid with top 11, height 3 and an unknown bottom.
      points: &boatPoints {a: [3, 0], b: [8, 0], c: [11, 3], d: [0, 3], e: [1.5, 5.4], f: [9.5, 5.4], g: [1.5, 11.4]}
      shapes:
        - {polygon: a b c d, fill: shade}
        - {polygon: e f g, fill: light}
        - {line: [[1.5, 3], e]}
        - {right: g e f}
        - {length: e f, label: 8, side: n}
        - {length: e g, label: 6, side: w}
        - {length: f g, label: 10}
        - {length: d c, label: 11, side: n}
        - {length: a b, label: '?', side: s}
        - {dimension: [[11, 0], c], label: 3, side: e}
    steps:
      - text: Start with the sail, because all of its sides are known. What is its area, in square inches?
        checkpoint:
          options:
            - {text: '24', correct: true, feedback: 'It is half of $8 \times 6 = 48$.'}
            - {text: '40', feedback: 'The side of 10 is slanted. The height makes a right angle with the base, so it is 6.'}
            - {text: '48', feedback: That is a whole 8 by 6 rectangle. The sail is half of it.}
      - text: So the hull's area is 24 too. That is its average width times its height, so the average width is $24 \div 3 = 8$ inches.
        figure:
          type: geometry
          altText: The hull alone. Its top is 11, and a dashed line halfway down is 8 long.
          points: *boatPoints
          shapes:
            - {polygon: a b c d, fill: cream}
            - {line: [[1.5, 1.5], [9.5, 1.5]], dashed: true, color: orange, label: 8, side: n}
            - {length: d c, label: 11, side: n}
            - {length: a b, label: '?', side: s}
            - {dimension: [[11, 0], c], label: 3, side: e}
      - text: The average is halfway between the top and the bottom. The top is 3 more than 8, so the bottom is 3 less.
      - text: The bottom of the hull is $8 - 3 = 5$ inches long.
  - gradeBand: 6-8
    stem: A yard is a right triangle with fences of 15, 20 and 25 meters. A well $W$ inside is 10 meters from the shortest fence and 5 meters from the 20-meter fence. How far is it from the longest fence?
    figure:
      type: geometry
      altText: A right triangle with sides 15, 20 and 25. Point W is 10 from the side of 15 and 5 from the side of 20.
      points: &yardPoints {a: [0, 0], b: [20, 0], c: [0, 15], W: [10, 5], p: [0, 5], q: [10, 0]}
      labels: {W: sw}
      shapes:
        - {polygon: a b c, fill: light}
        - {line: W p, dashed: true, label: 10, side: n}
        - {line: W q, dashed: true, label: 5, side: e}
        - {dots: [W]}
        - {right: c a b}
        - {length: a b, label: 20, side: s}
        - {length: a c, label: 15, side: w}
        - {length: b c, label: 25}
    steps:
      - text: A distance to a fence is a height. Join the well to the corners, and the yard becomes three triangles, each with a fence as its base.
        figure:
          type: geometry
          altText: Segments from W to the corners split the yard into three triangles. The one on the longest fence is highlighted.
          points: *yardPoints
          labels: false
          shapes:
            - {polygon: a b c, fill: light}
            - {polygon: W b c, fill: cream, color: orange}
            - {line: W a, color: orange}
            - {line: W p, dashed: true, label: 10, side: n}
            - {line: W q, dashed: true, label: 5, side: e}
            - {dots: [W]}
            - {length: a b, label: 20, side: s}
            - {length: a c, label: 15, side: w}
            - {length: b c, label: 25}
      - text: The left triangle has area $\frac{1}{2} \times 15 \times 10 = 75$. The bottom one has area $\frac{1}{2} \times 20 \times 5 = 50$.
      - text: The whole yard is $\frac{1}{2} \times 20 \times 15 = 150$, which leaves $150 - 75 - 50 = 25$ for the third triangle.
      - text: That triangle has base 25 and area 25. What is its height?
        checkpoint:
          options:
            - {text: '$\frac{1}{2}$', feedback: 'To undo the half in the area rule, double instead of halving.'}
            - {text: '1', feedback: 'A height of 1 gives only $\frac{1}{2} \times 25 \times 1 = 12.5$.'}
            - {text: '2', correct: true, feedback: 'Double the area, then divide by the base: $50 \div 25 = 2$.'}
      - text: That height is the distance we need. The well is **2 meters** from the longest fence.
  - gradeBand: 6-8
    stem: Buoys $P$, $Q$, $R$ and $S$ are evenly spaced along a straight line, off a beach $AB$. Triangle $ABP$ covers 14 acres, and triangle $ABR$ covers 26. How many acres does triangle $ABS$ cover?
    figure:
      type: geometry
      altText: Four evenly spaced points P, Q, R and S lie on a line that slants away from segment AB. Triangle ABS is shaded.
      points: &buoyPoints {A: [0, 0], B: [10, 0], P: [0.8, 2.8], Q: [3.2, 4], R: [5.6, 5.2], S: [8, 6.4]}
      labels: {P: nw, Q: nw, R: nw, S: n}
      shapes:
        - {polygon: A B S, fill: shade}
        - {line: P S, dashed: true, width: thin}
        - {dots: P Q R S}
    steps:
      - text: All these triangles have the base $AB$, so only their heights differ. Each buoy is farther from the beach than the last by the same amount.
        figure:
          type: geometry
          altText: The heights from P, Q, R and S down to AB grow in equal steps.
          points: *buoyPoints
          labels: {A: sw, B: se, P: nw, Q: nw, R: nw, S: n}
          shapes:
            - {line: A B}
            - {line: P S, dashed: true, width: thin}
            - {line: [P, [0.8, 0]], color: orange}
            - {line: [Q, [3.2, 0]], color: orange}
            - {line: [R, [5.6, 0]], color: orange}
            - {line: [S, [8, 0]], color: orange}
            - {right: [S, [8, 0], B]}
            - {dots: P Q R S}
      - text: Equal steps in height make equal steps in area. How many acres does one step add?
        checkpoint:
          options:
            - {text: '4', feedback: 'From $P$ to $R$ there are three buoys, but only two steps.'}
            - {text: '6', correct: true, feedback: Two steps add $26 - 14 = 12$.}
            - {text: '12', feedback: 'That is the gain from $P$ to $R$, which is two steps.'}
      - text: Buoy $S$ is one step past $R$, so triangle $ABS$ covers $26 + 6 = 32$ acres.
  - gradeBand: 6-8
    stem: A triangular shadow falls on a wall. Its highest corner is 7 feet above its lowest. A level line from the third corner crosses 10 feet of shadow. What is the area of the shadow?
    figure:
      type: geometry
      altText: A tilted triangle that is 7 tall overall. A level segment from its left corner to the opposite side is 10 long.
      points: &shadowPoints {a: [0, 2], b: [9, 0], c: [12.5, 7], d: [10, 2]}
      shapes:
        - {polygon: a b c, fill: shade}
        - {line: a d, dashed: true, label: 10, side: n}
        - {line: [b, [12.5, 0]], dashed: true, width: thin, color: gray}
        - {dimension: [[12.5, 0], c], label: 7, side: e}
    steps:
      - text: No side has a known length, so use the level line as a base. It splits the shadow into an upper and a lower triangle, with heights $a$ and $b$.
        figure:
          type: geometry
          altText: The level segment is the base of an upper triangle with height a and a lower triangle with height b.
          points: *shadowPoints
          shapes:
            - {polygon: a d c, fill: shade}
            - {polygon: a b d, fill: cream}
            - {length: a d, label: 10, side: n}
            - {line: [b, [12.5, 0]], dashed: true, width: thin, color: gray}
            - {line: [d, [12.5, 2]], dashed: true, width: thin, color: gray}
            - {dimension: [[12.5, 2], c], label: a, side: e, color: orange}
            - {dimension: [[12.5, 0], [12.5, 2]], label: b, side: e, color: orange}
      - text: What do you know about the two heights?
        checkpoint:
          options:
            - {text: They add up to 7, correct: true, feedback: Together they reach from the lowest corner to the highest.}
            - {text: Each is 3.5, feedback: The level line need not be halfway up.}
            - {text: Each is 7, feedback: Each height stops at the level line.}
      - text: Half of the base is 5, so the areas are $5a$ and $5b$. Their sum, $5(a + b)$, needs only the total height.
      - text: The shadow's area is $5 \times 7 = 35$ square feet.
