body: |
  A **side** is one whole straight stretch of a shape's outline. A **corner** is a spot where the outline turns, outward or inward. This flag has 5 sides and 5 corners.

  ### Why the two counts match

  Walk around the flag. Every side ends at one corner, so there are as many corners as sides. If you do not turn, you are still on the same side.

  The count names the shape. A **triangle** has 3 sides, a **quadrilateral** has 4, a **pentagon** has 5 and a **hexagon** has 6.

  To work out a mix of triangles and squares, pretend that all are triangles. Each swap to a square adds 1 corner.

  ### Four-sided families

  - A **parallelogram** has opposite sides that run the same way.
  - A **rectangle** has 4 square corners.
  - A **rhombus** has 4 equal sides.
  - A **square** has all of these, so it earns all four names.

  Rectangles and rhombuses are parallelograms too. Turning a shape never changes its name.

  ### Cuts and overlaps

  Ask where each side came from. A straight cut gives **both** pieces a new side. It also splits any old side that it crosses. Snip the tip off a corner, and that one corner becomes two.

  Where two shapes overlap, the shared part can get sides from each. Trace around it to count them.
figure:
  type: geometry
  altText: A flag with a notch in its right end. Its sides are numbered 1 to 5, and a dot marks each corner, including the one that points inward.
  points: {a: [0, 4], b: [7, 4], c: [4.5, 2], d: [7, 0], e: [0, 0]}
  shapes:
    - {polygon: a b c d e, fill: shade}
    - {dots: a b c d e, color: orange}
    - {text: side 1, at: [3.5, 4], side: n}
    - {text: side 2, at: [5.9, 3.1], side: se}
    - {text: side 3, at: [5.9, 0.9], side: ne}
    - {text: side 4, at: [3.5, 0], side: s}
    - {text: side 5, at: [0, 2], side: w}
widget:
  type: geoboard
  mode: shape
  columns: 5
  rows: 4
  points: [[2, 0], [4, 1], [4, 4], [0, 3]]
  adjustable: [C, D]
  challenge:
    prompt: Move the two blue dots to make a square. It will be tilted.
    success: Every side goes 2 steps one way and 1 step the other way. A tilted square is still a square.
    name: square
recognitionCues:
  - The question asks how many sides or corners there are.
  - Shapes are cut, joined, overlapped or partly hidden.
  - You must find a square among pegs or dots.
commonMistakes:
  - Skipping a corner that points inward.
  - Counting two sides where two edges join in one straight line.
  - Missing a square because it is tilted.
  - Forgetting that a square is also a rectangle and a rhombus.
beginnerBody: |
  A **side** is a straight edge. A **corner** is where the edge turns.

  A **triangle** has 3 sides and 3 corners.

  A **square** has 4 sides that match. Its 4 corners look like the corners of a book.

  Turn a shape, and it keeps its name.
beginnerFigure:
  type: panels
  altText: Two triangles, one pointing up and one pointing down. Two squares, one flat and one standing on a corner. Every corner has a dot.
  columns: 1
  panels:
    - type: geometry
      caption: Triangles
      points: {a: [0, 0], b: [2.4, 0], c: [1.2, 2], d: [3.6, 2], e: [7, 2], f: [4.6, 0]}
      shapes:
        - {polygon: a b c, fill: yellow}
        - {polygon: d e f, fill: yellow}
        - {dots: a b c d e f}
    - type: geometry
      caption: Squares
      points: {a: [0, 0.3], b: [2, 0.3], c: [2, 2.3], d: [0, 2.3], e: [5, 0], f: [6.3, 1.3], g: [5, 2.6], h: [3.7, 1.3]}
      shapes:
        - {polygon: a b c d, fill: shade}
        - {polygon: e f g h, fill: shade}
        - {dots: a b c d e f g h}
beginnerWidget:
  type: geoboard
  mode: shape
  columns: 3
  rows: 3
  points: [[0, 0], [3, 0], [3, 3], [0, 3]]
  challenge:
    prompt: Move the blue dot. Make a triangle.
    success: The dot is on a straight side now. No turn means no corner.
    name: triangle
beginnerRecognitionCues:
  - You need to count sides or corners.
  - You need to find a shape in a picture.
beginnerCommonMistakes:
  - A corner that points in counts too.
  - One straight edge is one side, even with a dot on it.
examples:
  - gradeBand: 1-2
    stem: A mouse takes one bite from a square cracker. How many sides does the cracker have now?
    figure:
      type: geometry
      altText: A square cracker with a V-shaped bite in the middle of its top edge, and a mouse beside it.
      points: &crackerPoints {a: [0, 0], b: [6, 0], c: [6, 6], d: [4.5, 6], e: [3, 3.5], f: [1.5, 6], g: [0, 6]}
      shapes:
        - &cracker {polygon: a b c d e f g, fill: cream}
        - &mouse {object: mouse, at: [7.6, 0.9], size: 2}
    steps:
      - text: The bite missed the left side, the bottom and the right side. That is 3 sides.
        figure:
          type: geometry
          altText: The left, bottom and right sides of the cracker are numbered 1, 2 and 3. The bitten top is drawn thick.
          points: *crackerPoints
          shapes:
            - *cracker
            - *mouse
            - &bittenEdge {line: c d e f g, color: orange, width: thick}
            - &leftLabel {text: 1, at: [0, 3], side: w}
            - &bottomLabel {text: 2, at: [3, 0], side: s}
            - &rightLabel {text: 3, at: [6, 3], side: e}
      - text: Trace the thick top edge. Each turn starts a new side. How many sides do you trace?
        checkpoint:
          options:
            - {text: '2', feedback: The bite has 2 sides. Count the flat parts too.}
            - {text: '3', feedback: The two flat parts do not touch. Each one is a side.}
            - {text: '4', correct: true, feedback: 'It goes flat, down, up and flat.'}
      - text: 'Add them: $3 + 4 = 7$. The cracker has **7 sides**.'
        figure:
          type: geometry
          altText: The sides of the cracker are numbered 1 to 7.
          points: *crackerPoints
          shapes:
            - *cracker
            - *mouse
            - *bittenEdge
            - *leftLabel
            - *bottomLabel
            - *rightLabel
            - {text: 4, at: [5.25, 6], side: n, color: orange}
            - {text: 5, at: [3.8, 4.7], side: se, color: orange}
            - {text: 6, at: [2.2, 4.7], side: sw, color: orange}
            - {text: 7, at: [0.75, 6], side: n, color: orange}
  - gradeBand: 1-2
    stem: Tess hides 3 shapes. Each is a triangle or a square. They have 11 corners in all. How many are squares?
    figure:
      type: scene
      altText: Three hidden shapes have 11 corners in all.
      rows: [['?', +, '?', +, '?', =, 11]]
    steps:
      - text: Start with an easy guess. Try 3 triangles. They have $3 + 3 + 3 = 9$ corners. We need 2 more.
        figure:
          type: scene
          altText: Three triangles with 3 corners each make 9.
          rows: [[yellow triangle 3, +, yellow triangle 3, +, yellow triangle 3, =, 9]]
      - text: Swap one triangle for a square. How many corners are there now?
        checkpoint:
          options:
            - {text: '10', correct: true, feedback: A square has 1 more corner than a triangle.}
            - {text: '13', feedback: The triangle goes away. Its 3 corners go with it.}
      - text: One more swap makes $4 + 4 + 3 = 11$. Tess has **2 squares**.
        figure:
          type: scene
          altText: Two squares with 4 corners each and a triangle with 3 make 11.
          rows: [[shade square 4, +, shade square 4, +, yellow triangle 3, =, 11]]
  - gradeBand: 3-5
    stem: Dev draws three shapes on grid paper. Which of them are squares?
    figure:
      type: geometry
      altText: Three tilted four-sided shapes, A, B and C, on a grid.
      grid: square
      frame: &shapeFrame [0, 0, 11, 10]
      points: &shapePoints {a: [0, 7], b: [2, 4], c: [4, 7], d: [2, 10], e: [3, 1], f: [6, 0], g: [7, 3], h: [4, 4], i: [6, 7], j: [8, 5], k: [11, 8], l: [9, 10]}
      shapes:
        - &shapeA {polygon: a b c d, fill: none, color: purple, width: thick, label: A}
        - &shapeB {polygon: e f g h, fill: none, color: purple, width: thick, label: B}
        - {polygon: i j k l, fill: none, color: purple, width: thick, label: C}
    steps:
      - text: 'A tilt can fool your eyes, so use two tests: equal sides and square corners. Measure a slanted side by its steps across and its steps up.'
      - text: Which shape has sides that are **not** all equal?
        checkpoint:
          options:
            - {text: Shape A, feedback: 'It is tall, but every side goes 2 across and 3 up or down.'}
            - {text: Shape B, feedback: A side that goes 3 across and 1 up is as long as one that goes 1 across and 3 up.}
            - {text: Shape C, correct: true, feedback: 'Two of its sides cross 2 boxes, and the other two cross 3.'}
      - text: Shapes A and B both have 4 equal sides. What does that prove about them?
        figure:
          type: geometry
          altText: Shape C is now dashed and gray. Shapes A and B remain.
          grid: square
          frame: *shapeFrame
          points: *shapePoints
          shapes:
            - *shapeA
            - *shapeB
            - &eliminatedShape {polygon: i j k l, fill: none, color: gray, dashed: true, label: C}
        checkpoint:
          options:
            - {text: Both are squares, feedback: Equal sides are not enough. The corners must be square too.}
            - {text: Both are rhombuses, correct: true, feedback: A rhombus is a square only if its corners are square.}
      - text: Fit the corner of a page into each shape. The top of A is too sharp, but every corner of B fits. Only **shape B** is a square.
        figure:
          type: geometry
          altText: All four corners of shape B are marked as square corners.
          grid: square
          frame: *shapeFrame
          points: *shapePoints
          shapes:
            - {polygon: a b c d, fill: none, color: gray, dashed: true, label: A}
            - {polygon: e f g h, fill: cream, color: orange, width: thick, label: B}
            - *eliminatedShape
            - {right: e f g}
            - {right: f g h}
            - {right: g h e}
            - {right: h e f}
  - gradeBand: 3-5
    stem: Zuri cuts this hexagon in two with one straight cut that misses every corner. Her two pieces have the same number of sides. How many sides does each have?
    figure:
      type: geometry
      altText: A paper hexagon.
      shapes:
        - {regular: 6, r: 2, fill: shade}
    steps:
      - text: You do not know where she cuts, so count the sides of both pieces together. Each is either part of the old outline or part of the cut.
      - text: The cut goes in through one old side and out through another. Each of those splits in two, so the old outline now makes $6 + 2 = 8$ sides.
      - text: How many more sides lie along the cut?
        checkpoint:
          options:
            - {text: '1', feedback: Pull the pieces apart. Each has its own cut edge.}
            - {text: '2', correct: true, feedback: The cut gives one new side to each piece.}
            - {text: '4', feedback: 'The cut makes 4 new corners, but each piece gets only one cut edge.'}
      - text: That is $8 + 2 = 10$ sides, shared equally. Each piece has $10 \div 2 = 5$ sides.
        figure:
          type: geometry
          altText: The hexagon is cut from the middle of its top to the middle of its bottom and pulled apart into two pentagons.
          shapes:
            - {polygon: [[0, 1.732], [-1, 1.732], [-2, 0], [-1, -1.732], [0, -1.732]], fill: shade, label: 5 sides}
            - {polygon: [[0.5, 1.732], [1.5, 1.732], [2.5, 0], [1.5, -1.732], [0.5, -1.732]], fill: shade, label: 5 sides}
            - {line: [[0, 1.732], [0, -1.732]], color: orange, width: thick}
            - {line: [[0.5, 1.732], [0.5, -1.732]], color: orange, width: thick}
