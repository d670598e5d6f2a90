body: |
  The **coordinates** $(7, 5)$ name the point 7 right and 5 up from the **origin**, $(0, 0)$. Subtract coordinates to measure a move. From $(1, 1)$ to $(7, 5)$ is $7 - 1 = 6$ right and $5 - 1 = 4$ up.

  ### One direction at a time

  Moving sideways changes only the first coordinate, $x$. Moving up or down changes only the second, $y$. Left and down count as negative.

  So a slanted motion is two number-line problems. A moving point is inside a box only while its $x$ and its $y$ are **both** in range.

  ### Why a midpoint is an average

  Halfway from $(1, 1)$ to $(7, 5)$, you have made half of each move: 3 right and 2 up. So each coordinate of the **midpoint** is the average of the ends: $\frac{1 + 7}{2} = 4$ and $\frac{1 + 5}{2} = 3$.

  The center of a rectangle is the midpoint of either diagonal.

  ### Steps along a line

  Repeat the smallest whole step, 3 right and 2 up, to reach the next **grid points**, where grid lines cross. The line has **slope** $\frac{2}{3}$: up divided by right.

  A **quarter turn** swaps the two numbers of a step and reverses one direction. Turned left, this step becomes 2 left and 3 up.

  ### Area on a grid

  Box in a tilted shape and subtract the corners, or cut it along a grid line and use the cut as a base.

  If a shape has straight sides, no holes and every corner on a grid point, you can count instead. With $I$ grid points inside and $B$ on the border, **Pick's theorem** gives the area:

  $$I + \frac{B}{2} - 1.$$
figure:
  type: geometry
  altText: On a coordinate grid, the move from (1, 1) to (7, 5) goes 6 right and 4 up. The point (4, 3) is halfway.
  frame: [0, 0, 9, 6]
  grid: square
  axes: true
  points: {A: [1, 1], B: [7, 5], M: [4, 3], c: [7, 1]}
  labels: {A: {text: '(1, 1)', side: s}, B: {text: '(7, 5)', side: n}, M: {text: '(4, 3)', side: nw}}
  shapes:
    - {line: A B}
    - {line: A c, color: orange, width: thick, label: 6 right, side: s}
    - {line: c B, color: orange, width: thick, label: 4 up, side: e}
    - {dots: A M B}
widget:
  type: geoboard
  mode: coordinates
  columns: 9
  rows: 6
  points: [[2, 1], [6, 1]]
  challenge:
    prompt: The yellow dot stays halfway along the line. Move the blue dot until the yellow one is at $(5, 3)$.
    success: From $(2, 1)$ to the yellow dot is 3 right and 2 up. The same move again reaches the other end, $(8, 5)$.
    x: 5
    y: 3
recognitionCues:
  - Points are given as pairs of numbers, with or without axes.
  - Something goes halfway, or you need the center of a shape.
  - A tilted shape has its corners on grid points.
commonMistakes:
  - Swapping the coordinates. Across comes first, then up.
  - Dropping a minus sign. From $-3$ to 5 is 8 steps, not 2.
  - Halving the move and forgetting to add it to the starting point.
  - Counting the grid points on a side when its length is the number of gaps.
examples:
  - gradeBand: 3-5
    stem: Two square blocks stand side by side on level ground in a video game. Corner $A$ is at $(2, 1)$, and corner $B$ is at $(7, 4)$. Where is corner $C$?
    figure:
      type: geometry
      altText: A large square with a small square on its right. A is the bottom left corner of the large one. B and C are the top left and top right corners of the small one.
      points: &blockPoints {A: [2, 1], B: [7, 4], C: [10, 4], f: [7, 1]}
      labels: &blockLabels {A: {text: 'A(2, 1)', side: s}, B: {text: 'B(7, 4)', side: w}, C: ne}
      shapes:
        - {rect: [2, 1, 5, 5], fill: light}
        - {rect: [7, 1, 3, 3], fill: shade}
        - {dots: A B C}
    steps:
      - text: There are no axes to read, so compare the two points that you know. From $A$ to $B$ is $7 - 2 = 5$ right and $4 - 1 = 3$ up.
        figure:
          type: geometry
          altText: A path from A goes 5 right along the ground, then 3 up to B.
          points: *blockPoints
          labels: *blockLabels
          shapes:
            - {rect: [2, 1, 5, 5], fill: light}
            - {rect: [7, 1, 3, 3], fill: shade}
            - {line: A f, color: orange, width: thick, label: 5 right, side: s}
            - {line: f B, color: orange, width: thick, label: 3 up, side: w}
            - {dots: A B C}
      - text: Which move takes you from $B$ to $C$?
        checkpoint:
          options:
            - {text: 3 right, correct: true, feedback: 'The small square is 3 tall, so it is also 3 wide.'}
            - {text: 4 right, feedback: 'The ground is at height 1, not 0, so the small square is not 4 tall.'}
            - {text: 5 right, feedback: That is the side of the large square.}
      - text: 'Moving right changes only the first coordinate: $7 + 3 = 10$. Corner $C$ is at $(10, 4)$.'
  - gradeBand: 6-8
    stem: A game piece starts at $P(-3, 1)$. It jumps straight over a peg at $A(0, 3)$ and lands equally far beyond it. Then it jumps over a peg at $B(4, 2)$ in the same way. Where does it land?
    figure:
      type: geometry
      altText: A coordinate grid with P at (-3, 1), A at (0, 3) and B at (4, 2).
      frame: [-4, -2, 6, 6]
      grid: square
      axes: true
      points: {P: [-3, 1], A: [0, 3], B: [4, 2]}
      labels: {P: n, A: se, B: e}
      shapes:
        - {dots: P A B}
    steps:
      - text: Each peg is the midpoint of a jump, so find the move to the peg and make it again. From $P$ to $A$ is 3 right and 2 up.
      - text: Where does the first jump end?
        checkpoint:
          options:
            - {text: '$(-1.5, 2)$', feedback: 'That is halfway to the peg. The peg is the middle of the jump, not its end.'}
            - {text: '$(3, 2)$', feedback: 'That is the move itself. Add it to the peg at $(0, 3)$.'}
            - {text: '$(3, 5)$', correct: true, feedback: It is 3 right and 2 up from the peg.}
      - text: From $(3, 5)$ to the peg at $(4, 2)$ is 1 right and 3 down. Making that move again gives $x = 4 + 1 = 5$ and $y = 2 - 3 = -1$.
        figure:
          type: geometry
          altText: The piece jumps from P over A to (3, 5), then over B to (5, -1).
          frame: [-4, -2, 6, 6]
          grid: square
          axes: true
          points: {P: [-3, 1], A: [0, 3], B: [4, 2], Q: [3, 5], R: [5, -1]}
          labels: {P: n, A: se, B: e, Q: {text: '(3, 5)', side: n}, R: {text: '(5, −1)', side: s}}
          shapes:
            - {line: P Q R, color: orange}
            - {dots: P A B}
            - {dots: Q R, color: orange}
      - text: The piece lands at $(5, -1)$.
  - gradeBand: 6-8
    stem: Archaeologists uncover one wall of a square tower $ABCD$, from $A(1, 3)$ to $B(5, 1)$. On their map, the tower lies above that wall. Where is corner $C$, and what area did the tower cover?
    figure:
      type: geometry
      altText: A coordinate grid with a segment from A at (1, 3) to B at (5, 1).
      frame: [0, 0, 8, 8]
      grid: square
      axes: true
      points: {A: [1, 3], B: [5, 1]}
      labels: {A: w, B: s}
      shapes:
        - {line: A B, width: thick}
        - {dots: A B}
    steps:
      - text: Each side of a square is the side before it, given a quarter turn. From $A$ to $B$ is 4 right and 2 down.
      - text: Which move goes from $B$ to $C$?
        checkpoint:
          options:
            - {text: '4 right, 2 up', feedback: That only reverses a direction. A quarter turn also swaps the numbers.}
            - {text: '2 right, 4 up', correct: true, feedback: 'In a left turn, right becomes up and down becomes right.'}
            - {text: '2 left, 4 up', feedback: 'That leans back toward $A$ and makes a sharp corner.'}
      - text: So $C$ is $(7, 5)$, and the same move from $A$ gives $D(3, 7)$. The square fits in a 6 by 6 box, with four corners of area $\frac{1}{2} \times 4 \times 2 = 4$.
        figure:
          type: geometry
          altText: The tilted square ABCD inside a 6 by 6 box. Each corner triangle has area 4.
          frame: [0, 0, 8, 8]
          grid: square
          axes: true
          points: {A: [1, 3], B: [5, 1], C: [7, 5], D: [3, 7]}
          labels: {A: w, B: s, C: e, D: n}
          shapes:
            - {polygon: [A, [1, 1], B], fill: cream, color: orange, label: 4}
            - {polygon: [B, [7, 1], C], fill: cream, color: orange, label: 4}
            - {polygon: [C, [7, 7], D], fill: cream, color: orange, label: 4}
            - {polygon: [D, [1, 7], A], fill: cream, color: orange, label: 4}
            - {polygon: A B C D, fill: shade}
      - text: Corner $C$ is at $(7, 5)$, and the tower covered $36 - 4 \times 4 = 20$ square units.
  - gradeBand: 6-8
    stem: An orchard has a tree at every point with whole-number coordinates. A rope makes a triangle with corners $O(0, 0)$, $P(10, 0)$ and $Q(9, 6)$. How many trees are inside the triangle and not on the rope?
    figure:
      type: geometry
      altText: A triangle with corners O at (0, 0), P at (10, 0) and Q at (9, 6).
      points: &orchardPoints {O: [0, 0], P: [10, 0], Q: [9, 6]}
      labels: {O: {text: 'O(0, 0)', side: s}, P: {text: 'P(10, 0)', side: s}, Q: {text: 'Q(9, 6)', side: n}}
      shapes:
        - {polygon: O P Q, fill: light}
    steps:
      - text: Pick's theorem links the inside points to the area and the border points, and both of those are easier to find. The area is $\frac{1}{2} \times 10 \times 6 = 30$.
      - text: Side $OQ$ goes 9 right and 6 up. Into how many equal steps do the trees on it cut it?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: The smallest whole step is 3 right and 2 up.}
            - {text: '6', feedback: 'Each step would go 1.5 right, which lands between trees.'}
            - {text: '9', feedback: 'Each step would go $\frac{2}{3}$ up, which lands between trees.'}
      - text: Side $QP$ goes 1 right and 6 down in a single step, and $PO$ takes 10 steps. Each step ends at one tree, so the border has $3 + 1 + 10 = 14$.
        figure:
          type: geometry
          altText: The triangle on a grid of dots, with the 14 points on its border highlighted.
          frame: [-1, -1, 11, 7]
          grid: dots
          points: *orchardPoints
          shapes:
            - {polygon: O P Q, fill: none}
            - {dots: [O, [1, 0], [2, 0], [3, 0], [4, 0], [5, 0], [6, 0], [7, 0], [8, 0], [9, 0], P, Q, [6, 4], [3, 2]], color: orange}
      - text: Pick's theorem says $I + \frac{14}{2} - 1 = 30$, so **24 trees** are inside.
