body: |
  **Area** is the number of 1 by 1 squares that cover a shape. This rectangle has 3 rows of 5 squares, so its area is $3 \times 5 = 15$.

  ### Why you multiply, and when you divide

  One side tells how many squares fit in a row. The other tells how many equal rows there are. So area is **length times width**.

  To find a missing side, go backward. With area 15 and one side 3, the other is $15 \div 3 = 5$. A square of area 49 has side 7, since $7 \times 7 = 49$. If the sides are whole numbers, they are a factor pair of the area.

  ### Cut it and move it

  Cutting a shape and moving the pieces loses no squares, so the area stays the same. Split an L into two rectangles. Split a border into strips and corner squares. Join strips of the same width into one long rectangle.

  ### Same height? Compare widths

  Of two rectangles with the same height, one that is twice as wide has twice the area. Their **areas are in the same ratio as their widths**, even when you know no lengths.

  ### Four rectangles in one

  Cut a rectangle into columns 1 and 3 wide, and rows 2 and 5 tall.

  - The top pieces have areas 2 and 6.
  - The bottom pieces have areas 5 and 15.

  Opposite corners have **equal products**: $2 \times 15 = 6 \times 5$. Each product uses both widths and both heights once, so any three areas give the fourth.
figure:
  type: grid
  altText: A rectangle of 3 rows with 5 squares each. The squares of the top row are numbered 1 to 5, and the next rows end at 10 and 15.
  cells:
    - [{text: 1, fill: shade}, {text: 2, fill: shade}, {text: 3, fill: shade}, {text: 4, fill: shade}, {text: 5, fill: shade}]
    - [{fill: cream}, {fill: cream}, {fill: cream}, {fill: cream}, {text: 10, fill: cream}]
    - ['#', '#', '#', '#', {text: 15, fill: shade}]
  left: [Row 1, Row 2, Row 3]
widget:
  type: areaModel
  rows: 4
  columns: 6
  showPerimeter: true
  challenge:
    prompt: Find a rectangle with the same area, 24, that is 22 around.
    success: Both $4 \times 6$ and $3 \times 8$ cover 24 squares. The one closer to a square has the shorter way around.
    area: 24
    perimeter: 22
recognitionCues:
  - Something flat is covered, tiled or painted, or the answer is in square units.
  - You know an area and one side, or the area of a square.
  - A rectangle is split into smaller ones, with areas given but no lengths.
commonMistakes:
  - Adding the sides. That measures the edge, not the inside.
  - Dividing a square's area by 4 to get its side. A square of area 100 has side 10, not 25.
  - Counting an overlap twice, or leaving out the corner where two strips meet.
  - Assuming that the sides are whole numbers when the problem does not say so.
examples:
  - gradeBand: 3-5
    stem: A square sandbox with an area of 36 square feet touches a rectangular lawn. Together they are 15 feet across, and the lawn sticks out 2 feet past the sandbox. What is the area of the lawn?
    figure:
      type: geometry
      altText: A square of area 36 beside a rectangle that is 2 taller. Together they are 15 wide.
      shapes:
        - {rect: [0, 0, 6, 6], fill: cream, label: 36}
        - {rect: [6, 0, 9, 8], fill: shade, label: '?'}
        - {dimension: [[0, 0], [15, 0]], label: 15, side: s}
        - {length: [[6, 6], [6, 8]], label: 2, side: w}
    steps:
      - text: You need both sides of the lawn. Start with the sandbox, because the area of a square is enough to find its side.
      - text: How long is a side of the sandbox?
        checkpoint:
          options:
            - {text: 6 feet, correct: true, feedback: 'Six rows of six make $6 \times 6 = 36$.'}
            - {text: 9 feet, feedback: 'That gives a perimeter of 36. The area would be $9 \times 9 = 81$.'}
            - {text: 18 feet, feedback: That is half of 36. Look for a number that makes 36 when multiplied by itself.}
      - text: Carry that length over to the lawn. One side is $15 - 6 = 9$ feet, and the other is $6 + 2 = 8$ feet.
        figure:
          type: geometry
          altText: The square has sides of 6, and the rectangle is 9 by 8.
          shapes:
            - {rect: [0, 0, 6, 6], fill: cream, label: 36}
            - {rect: [6, 0, 9, 8], fill: shade}
            - {dimension: [[0, 0], [15, 0]], label: 15, side: s}
            - {length: [[6, 6], [6, 8]], label: 2, side: w}
            - {length: [[0, 0], [0, 6]], label: 6, side: w, color: orange}
            - {length: [[0, 6], [6, 6]], label: 6, side: n, color: orange}
            - {length: [[6, 8], [15, 8]], label: 9, side: n, color: orange}
            - {length: [[15, 0], [15, 8]], label: 8, side: e, color: orange}
      - text: The lawn's area is $9 \times 8 = 72$ square feet.
  - gradeBand: 3-5
    stem: This L-shaped path is made of 1-foot square tiles. Omar picks up every tile and lays them all in one filled square. How long is a side of his square?
    figure:
      type: geometry
      altText: An L shape, 12 along the bottom and 10 up the left. Its top edge is 4 and its right edge is 3.
      points: &pathPoints {a: [0, 0], b: [12, 0], c: [12, 3], d: [4, 3], e: [4, 10], f: [0, 10], g: [0, 3]}
      shapes:
        - {polygon: a b c d e f, fill: shade}
        - {length: a b, label: 12 ft}
        - {length: b c, label: 3 ft}
        - {length: e f, label: 4 ft}
        - {dimension: a f, label: 10 ft, side: w}
    steps:
      - text: Moving tiles does not change how many there are, so find the area of the L. Cut it into two rectangles. The bottom one has $12 \times 3 = 36$ tiles.
        figure:
          type: geometry
          altText: The L is cut into a bottom rectangle of area 36 and a top rectangle of unknown area.
          points: *pathPoints
          shapes:
            - {polygon: a b c g, fill: shade, label: 36}
            - {polygon: g d e f, fill: cream, label: '?'}
            - {length: a b, label: 12 ft}
            - {length: b c, label: 3 ft}
            - {length: e f, label: 4 ft}
            - {dimension: a f, label: 10 ft, side: w}
      - text: How many tiles are in the top rectangle?
        checkpoint:
          options:
            - {text: '22', feedback: That is the distance around it. Multiply its sides to count the tiles.}
            - {text: '28', correct: true, feedback: It has $10 - 3 = 7$ rows of 4 tiles.}
            - {text: '40', feedback: 'Of the 10 rows, 3 are already counted in the bottom rectangle.'}
      - text: There are $36 + 28 = 64$ tiles. A square has as many rows as columns, and $8 \times 8 = 64$.
        figure:
          type: grid
          altText: An 8 by 8 square made of the 36 tiles from the bottom rectangle and the 28 from the top one.
          rows: ['cccccccc', 'cccccccc', 'cccccccc', '####cccc', '########', '########', '########', '########']
          legend: {c: cream}
          cell: 20
      - text: A side of Omar's square is **8 feet** long.
  - gradeBand: 6-8
    stem: A rectangular field is divided into six rectangular plots. Four of their areas are shown, in acres. What is the area of the whole field?
    figure:
      type: geometry
      altText: Two rows of three plots. The top row has 10, 15 and a blank. The bottom row has a blank, 21 and 28.
      shapes:
        - {rect: [0, 4.2, 3.333, 3], fill: light, label: 10}
        - {rect: [3.333, 4.2, 5, 3], fill: light, label: 15}
        - {rect: [8.333, 4.2, 6.667, 3], fill: white}
        - {rect: [0, 0, 3.333, 4.2], fill: white}
        - {rect: [3.333, 0, 5, 4.2], fill: light, label: 21}
        - {rect: [8.333, 0, 6.667, 4.2], fill: light, label: 28}
    steps:
      - text: No lengths are given, so compare plots that share a side. The middle plots have the same width, so their heights are in the ratio $15:21$, or $5:7$.
      - text: Every column has those same two heights. What is the area of the plot below the 10?
        checkpoint:
          options:
            - {text: '14', correct: true, feedback: 'The top is 5 parts of 2, so the bottom is 7 parts of 2.'}
            - {text: '16', feedback: 'The middle plots differ by 6, but narrower plots differ by less. It is the ratio that carries over.'}
      - text: In the right column, 28 is 7 parts of 4. The plot above it is $5 \times 4 = 20$.
        figure:
          type: geometry
          altText: The top row is now 10, 15 and 20. The bottom row is 14, 21 and 28.
          shapes:
            - {rect: [0, 4.2, 3.333, 3], fill: light, label: 10}
            - {rect: [3.333, 4.2, 5, 3], fill: light, label: 15}
            - {rect: [8.333, 4.2, 6.667, 3], fill: cream, label: 20}
            - {rect: [0, 0, 3.333, 4.2], fill: cream, label: 14}
            - {rect: [3.333, 0, 5, 4.2], fill: light, label: 21}
            - {rect: [8.333, 0, 6.667, 4.2], fill: light, label: 28}
      - text: The top row totals 45 and the bottom row 63, so the field covers $45 + 63 = 108$ acres.
  - gradeBand: 6-8
    stem: A crew makes a rectangular stage 3 meters longer and 3 meters wider. Its area grows by 60 square meters. What was the perimeter of the old stage?
    figure:
      type: geometry
      altText: The old stage with an L-shaped addition, 3 wide, along its top and right sides.
      shapes:
        - {rect: [0, 0, 14, 9], fill: shade}
        - {rect: [0, 0, 11, 6], fill: white, label: Old stage}
        - {dimension: [[11, 0], [14, 0]], label: 3, side: s}
        - {dimension: [[0, 6], [0, 9]], label: 3, side: w}
    steps:
      - text: 'The new part is an L, so split it into rectangles: a strip along the old length, a strip along the old width, and a corner square.'
        figure:
          type: geometry
          altText: The addition is split into two strips and a 3 by 3 corner square.
          shapes:
            - {rect: [0, 0, 14, 9], fill: shade}
            - {rect: [0, 0, 11, 6], fill: white, label: Old stage}
            - {rect: [11, 6, 3, 3], fill: cream, color: orange}
            - {dimension: [[11, 0], [14, 0]], label: 3, side: s}
            - {dimension: [[0, 6], [0, 9]], label: 3, side: w}
      - text: How many square meters do the two strips cover together?
        checkpoint:
          options:
            - {text: '42', feedback: 'There is only one corner square, so subtract it once.'}
            - {text: '51', correct: true, feedback: 'The corner takes $3 \times 3 = 9$ of the 60.'}
            - {text: '60', feedback: The 60 includes the corner square.}
      - text: Laid end to end, the strips make one rectangle 3 meters wide and $51 \div 3 = 17$ meters long. That is the old length plus the old width.
      - text: The perimeter uses each of those twice, so it was $2 \times 17 = 34$ meters.
  - gradeBand: 6-8
    stem: Two square stickers, with sides of 7 cm and 6 cm, fit into opposite corners of an 11-cm by 9-cm lid. How much of the lid do they cover?
    figure:
      type: geometry
      altText: An 11 by 9 rectangle with a square of side 7 at the bottom left and a square of side 6 at the top right. The squares overlap.
      shapes:
        - {rect: [0, 0, 11, 9], fill: white}
        - {rect: [0, 0, 7, 7], fill: shade}
        - {rect: [5, 3, 6, 6], fill: light}
        - {line: [[5, 7], [7, 7], [7, 3]], dashed: true}
        - {dimension: [[0, 0], [11, 0]], label: 11, side: s}
        - {dimension: [[11, 0], [11, 9]], label: 9, side: e}
        - {length: [[0, 0], [0, 7]], label: 7, side: w}
        - {length: [[5, 9], [11, 9]], label: 6, side: n}
    steps:
      - text: The areas add up to $49 + 36 = 85$, but that counts the overlap twice. The overlap is a rectangle, so find its sides.
      - text: Side by side, the stickers would need $7 + 6 = 13$ cm. The lid is only 11 cm wide, so the overlap is $13 - 11 = 2$ cm wide.
      - text: How tall is the overlap?
        checkpoint:
          options:
            - {text: 1 cm, feedback: That compares the stickers with each other. Compare their total with the lid.}
            - {text: 2 cm, feedback: 'The lid is not a square, so the overlap is not one either. Use the height, 9.'}
            - {text: 4 cm, correct: true, feedback: The stickers need 13 cm and have only 9.}
      - text: The overlap has area $2 \times 4 = 8$, so the stickers cover $85 - 8 = 77$ square centimeters.
        figure:
          type: geometry
          altText: The overlap is highlighted. It is 2 wide and 4 tall, with area 8.
          shapes:
            - {rect: [0, 0, 11, 9], fill: white}
            - {rect: [0, 0, 7, 7], fill: shade}
            - {rect: [5, 3, 6, 6], fill: light}
            - {rect: [5, 3, 2, 4], fill: cream, color: orange, label: 8}
            - {dimension: [[0, 0], [11, 0]], label: 11, side: s}
            - {dimension: [[11, 0], [11, 9]], label: 9, side: e}
            - {length: [[0, 0], [0, 7]], label: 7, side: w}
            - {length: [[5, 9], [11, 9]], label: 6, side: n}
            - {length: [[5, 7], [7, 7]], label: 2, side: n, color: orange}
            - {length: [[7, 3], [7, 7]], label: 4, side: e, color: orange}
