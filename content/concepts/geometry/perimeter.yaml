body: |
  The **perimeter** of a shape is the distance once around it. You can often find it without knowing every side. Slide the steps of this staircase outward and they make a rectangle, so its perimeter is $6 + 4 + 6 + 4 = 20$.

  ### Why sliding works

  An edge keeps its length when it slides. And a walk around any shape ends where it began, so it goes **as far left as right** and **as far down as up**. That is why a shape made of 1 by 1 grid squares always has an even perimeter.

  ### Count only what changes

  - Cutting a small rectangle from a corner changes nothing.
  - A rectangular **notch** in a side adds its two walls. A bump does too.
  - A triangular notch or bump with three equal sides trades one side for two.
  - A border 1 wide around a rectangle adds 2 at each corner.

  ### Joins and cuts count twice

  Two squares with sides of 3 each have perimeter 12. Push them together and **both** lose a side, leaving $24 - 2 \times 3 = 18$.

  A cut does the opposite. However crooked it is, it gives both pieces the same new edge. So the total perimeter grows by twice the cut. To see which piece has the longer perimeter, you can ignore the cut.

  ### Work with totals

  A rectangle with perimeter 20 has length plus width equal to 10, whatever its shape. When single sides are unknown, add or subtract whole perimeters. Then regroup the edges into lengths that you know.
figure:
  type: geometry
  altText: A staircase 6 wide and 4 tall. Arrows slide its flat edges up and its upright edges right, onto a dashed rectangle.
  shapes:
    - {polygon: [[0, 0], [6, 0], [6, 1.2], [4, 1.2], [4, 2.6], [2, 2.6], [2, 4], [0, 4]], fill: shade}
    - {line: [[2, 4], [6, 4]], dashed: true, color: orange}
    - {line: [[6, 4], [6, 1.2]], dashed: true, color: blue}
    - {line: [[2, 2.6], [4, 2.6]], color: orange, width: thick}
    - {line: [[4, 1.2], [6, 1.2]], color: orange, width: thick}
    - {line: [[2, 2.6], [2, 4]], color: blue, width: thick}
    - {line: [[4, 1.2], [4, 2.6]], color: blue, width: thick}
    - {line: [[3, 2.75], [3, 3.9]], arrow: true, color: orange, width: thin}
    - {line: [[5, 1.35], [5, 3.9]], arrow: true, color: orange, width: thin}
    - {line: [[2.15, 3.2], [5.9, 3.2]], arrow: true, color: blue, width: thin}
    - {line: [[4.15, 1.9], [5.9, 1.9]], arrow: true, color: blue, width: thin}
    - {length: [[0, 0], [6, 0]], label: 6, side: s}
    - {length: [[0, 0], [0, 4]], label: 4, side: w}
widget:
  type: tileGrid
  rows: ['oooo', 'oooo', 'oooo']
  show: perimeter
  challenge:
    prompt: Take away 3 tiles, but keep the perimeter at 14.
    success: You took tiles from the corners and left no notch. The edges still slide out to the same 4 by 3 rectangle.
    count: 9
    perimeter: 14
recognitionCues:
  - The problem asks about a fence, a trim, an outline or one trip around.
  - A shape has steps or notches, and many sides have no number.
  - Shapes are joined or cut apart, and you know their perimeters.
  - A shape with no dents rolls along a line. One full turn covers one perimeter.
commonMistakes:
  - Counting a shared side that is inside the shape.
  - Counting a cut or a join once. It changes two edges.
  - Sliding the edges out to a rectangle and forgetting the two walls of a notch.
beginnerBody: |
  How far is it around this garden? Start at the snail. Add each side until you are back.

  $$3 + 2 + 3 + 2 = 10$$

  It is 10 steps **around**. Halfway around is 5 steps.

  Count only the **outside** edge. The snail never walks on the lines inside.
beginnerFigure:
  type: geometry
  altText: A snail at the corner of a garden of six squares. The sides of the garden are 3, 2, 3 and 2 steps long.
  points: {a: [0, 0], b: [3, 0], c: [3, 2], d: [0, 2]}
  shapes:
    - {polygon: a b c d, fill: light}
    - {line: [[1, 0], [1, 2]], color: gray, width: thin}
    - {line: [[2, 0], [2, 2]], color: gray, width: thin}
    - {line: [[0, 1], [3, 1]], color: gray, width: thin}
    - {polygon: a b c d, fill: none, color: orange, width: thick}
    - {length: a b, label: 3, side: s}
    - {length: b c, label: 2, side: e}
    - {length: c d, label: 3, side: n}
    - {length: d a, label: 2, side: w}
    - {object: snail, at: [3, 2.25]}
beginnerWidget:
  type: tileGrid
  rows: ['....', 'oooo']
  show: perimeter
  challenge:
    prompt: This row is 10 around. Make a shape of 4 tiles that is only 8 around.
    success: A square hides more sides inside, so the way around is shorter.
    count: 4
    perimeter: 8
beginnerRecognitionCues:
  - Someone walks around a shape.
  - A fence or a ribbon goes along the edge.
beginnerCommonMistakes:
  - Do not count the lines inside.
  - Do not skip a side with no number. A square has 4 equal sides.
examples:
  - gradeBand: 1-2
    stem: Nina makes this house from 6 sticks. Each stick is 2 inches long. An ant walks once around the outside. How far does it walk?
    figure:
      type: geometry
      altText: A house of six sticks, with a triangle on top of a square. An ant stands at a bottom corner.
      points: &housePoints {a: [0, 0], b: [2, 0], c: [2, 2], d: [1, 3.732], e: [0, 2]}
      shapes:
        - {matches: a b c d e, closed: true}
        - {matches: e c}
        - {object: ant, at: [2.45, 0.1]}
    steps:
      - text: The ant stays on the outside. Trace its walk with your finger.
      - text: How many sticks does the ant walk along?
        checkpoint:
          options:
            - {text: '4', feedback: 'Count the floor, both walls and both sides of the roof.'}
            - {text: '5', correct: true, feedback: The stick under the roof is inside.}
            - {text: '6', feedback: One stick is inside the house. The ant skips it.}
      - text: 'Add 2 for each of the 5 sticks: $2 + 2 + 2 + 2 + 2 = 10$. The ant walks **10 inches**.'
        figure:
          type: geometry
          altText: The five outside sticks of the house are each marked 2. The inside stick is dashed.
          points: *housePoints
          shapes:
            - {polygon: a b c d e, fill: cream, color: orange, width: thick}
            - {line: e c, dashed: true, color: gray}
            - {length: a b, label: 2}
            - {length: b c, label: 2}
            - {length: c d, label: 2}
            - {length: d e, label: 2}
            - {length: e a, label: 2}
  - gradeBand: 3-5
    stem: Theo cuts this castle from a card 12 cm wide and 7 cm tall. All its corners are square, and the gate is 3 cm tall. What is the perimeter of the castle?
    figure:
      type: geometry
      altText: A castle 12 wide and 7 tall, with both top corners cut away and a gate 3 tall cut into the bottom.
      shapes:
        - &castle {polygon: [[0, 0], [4.5, 0], [4.5, 3], [7.5, 3], [7.5, 0], [12, 0], [12, 4], [9, 4], [9, 7], [2.5, 7], [2.5, 5], [0, 5]], fill: shade}
        - {dimension: [[0, 0], [12, 0]], label: 12, side: s}
        - {dimension: [[0, 0], [0, 7]], label: 7, side: w}
        - {length: [[4.5, 0], [4.5, 3]], label: 3, side: e}
    steps:
      - text: Most edges have no number, so slide them to where you can measure them. The steps slide out to the corners, and the top of the gate slides down.
        figure:
          type: geometry
          altText: Dashed lines complete the two top corners and close the gate, making a 12 by 7 rectangle.
          shapes:
            - *castle
            - {line: [[0, 5], [0, 7], [2.5, 7]], dashed: true, color: orange}
            - {line: [[9, 7], [12, 7], [12, 4]], dashed: true, color: orange}
            - {line: [[4.5, 0], [7.5, 0]], dashed: true, color: orange}
            - {line: [[6.5, 2.7], [6.5, 0.3]], arrow: true, color: orange, width: thin}
            - {dimension: [[0, 0], [12, 0]], label: 12, side: s}
            - {dimension: [[0, 0], [0, 7]], label: 7, side: w}
            - {length: [[4.5, 0], [4.5, 3]], label: 3, side: e}
      - text: That makes the whole outline of the card, which is $12 + 7 + 12 + 7 = 38$ cm.
      - text: How much of the castle's edge is not counted yet?
        checkpoint:
          options:
            - {text: None, feedback: 'The rectangle is complete, but the walls of the gate were never used.'}
            - {text: 3 cm, feedback: The gate has a left wall and a right wall.}
            - {text: 6 cm, correct: true, feedback: The two walls of the gate are 3 cm each.}
      - text: The perimeter is $38 + 6 = 44$ cm.
  - gradeBand: 3-5
    stem: Asha cuts a square valentine with 8-cm sides along a zigzag. The two pieces have perimeters of 27 cm and 31 cm. How long is the zigzag?
    figure:
      type: geometry
      altText: A square with sides of 8, split from top to bottom by a zigzag.
      shapes:
        - &leftPiece {polygon: [[0, 0], [0, 8], [3, 8], [4.28, 7], [1.72, 5], [4.28, 3], [1.72, 1], [3, 0]], fill: shade}
        - {polygon: [[8, 0], [8, 8], [3, 8], [4.28, 7], [1.72, 5], [4.28, 3], [1.72, 1], [3, 0]], fill: light}
        - {length: [[0, 0], [0, 8]], label: 8, side: w}
    steps:
      - text: Only the cut makes new edges, so compare before and after. Before, the perimeter was $4 \times 8 = 32$ cm.
      - text: After, the perimeters add up to $27 + 31 = 58$ cm. That is $58 - 32 = 26$ cm of new edge.
      - text: What makes up those 26 cm?
        checkpoint:
          options:
            - {text: 'The zigzag, twice', correct: true, feedback: Each piece has its own zigzag edge.}
            - {text: 'The zigzag, once', feedback: Picture the pieces pulled apart. Both have a zigzag edge.}
      - text: The zigzag is $26 \div 2 = 13$ cm long.
        figure:
          type: geometry
          altText: The two pieces pulled apart. Each has a zigzag edge 13 long.
          shapes:
            - *leftPiece
            - {polygon: [[11, 0], [11, 8], [6, 8], [7.28, 7], [4.72, 5], [7.28, 3], [4.72, 1], [6, 0]], fill: light}
            - {line: [[3, 8], [4.28, 7], [1.72, 5], [4.28, 3], [1.72, 1], [3, 0]], color: orange, width: thick}
            - {line: [[6, 8], [7.28, 7], [4.72, 5], [7.28, 3], [4.72, 1], [6, 0]], color: orange, width: thick}
            - {text: 13, at: [3, 0], side: s, color: orange}
            - {text: 13, at: [6, 0], side: s, color: orange}
            - {length: [[0, 0], [0, 8]], label: 8, side: w}
  - gradeBand: 6-8
    stem: Two identical sheets of seaweed are each cut into three rectangles, as shown. The perimeters of the pieces total 66 cm for the first sheet and 86 cm for the second. What is the perimeter of an uncut sheet?
    figure:
      type: panels
      altText: One sheet has two cuts from top to bottom and a total of 66 cm. The other has two cuts from side to side and a total of 86 cm.
      panels:
        - type: geometry
          caption: Total 66 cm
          shapes:
            - {rect: [0, 0, 12, 7], fill: shade}
            - {line: [[3, 0], [3, 7]], dashed: true}
            - {line: [[8, 0], [8, 7]], dashed: true}
        - type: geometry
          caption: Total 86 cm
          shapes:
            - {rect: [0, 0, 12, 7], fill: shade}
            - {line: [[0, 1.7], [12, 1.7]], dashed: true}
            - {line: [[0, 4], [12, 4]], dashed: true}
    steps:
      - text: No piece can be measured, so count whole widths $w$ and heights $h$ of the sheet. An uncut sheet has perimeter $2w + 2h$.
      - text: The first sheet has two cuts of length $h$. What do the perimeters of its pieces total?
        checkpoint:
          options:
            - {text: $2w + 4h$, feedback: 'A cut is an edge of two pieces, so each cut adds $2h$.'}
            - {text: $2w + 6h$, correct: true, feedback: Each of the two cuts adds $2h$.}
            - {text: $6w + 6h$, feedback: The three top edges together make only one width.}
      - text: So $2w + 6h = 66$. In the same way, the second sheet gives $6w + 2h = 86$.
      - text: 'Adding them evens out the counts: $8w + 8h = 152$. That is exactly four perimeters of a sheet.'
      - text: One sheet has perimeter $152 \div 4 = 38$ cm.
  - gradeBand: 6-8
    stem: An L-shaped pool has a perimeter of 50 meters. A deck 2 meters wide surrounds it, and every corner is square. How long is the railing around the outside of the deck?
    figure:
      type: geometry
      altText: An L-shaped pool inside an L-shaped deck that is 2 meters wide.
      shapes:
        - &deck {polygon: [[-2, -2], [16, -2], [16, 7], [8, 7], [8, 13], [-2, 13]], fill: light}
        - &pool {polygon: [[0, 0], [14, 0], [14, 5], [6, 5], [6, 11], [0, 11]], fill: blue}
        - {line: [[7, -2], [7, 0]], width: thin, label: 2, side: e}
    steps:
      - text: Along the straight parts, the railing matches the pool's edge meter for meter. Only the corners make a difference.
      - text: At a corner that points outward, the railing runs 2 meters past the pool, turns, and runs 2 more. The 5 such corners add $5 \times 4 = 20$ meters.
        figure:
          type: geometry
          altText: The extra railing is highlighted at the five outward corners. A question mark is at the inward corner.
          shapes:
            - *deck
            - {rect: [-2, -2, 2, 2], fill: cream, width: thin}
            - {rect: [14, -2, 2, 2], fill: cream, width: thin}
            - {rect: [14, 5, 2, 2], fill: cream, width: thin}
            - {rect: [6, 11, 2, 2], fill: cream, width: thin}
            - {rect: [-2, 11, 2, 2], fill: cream, width: thin}
            - *pool
            - {line: [[-2, 0], [-2, -2], [0, -2]], color: orange, width: thick}
            - {line: [[14, -2], [16, -2], [16, 0]], color: orange, width: thick}
            - {line: [[16, 5], [16, 7], [14, 7]], color: orange, width: thick}
            - {line: [[8, 11], [8, 13], [6, 13]], color: orange, width: thick}
            - {line: [[0, 13], [-2, 13], [-2, 11]], color: orange, width: thick}
            - {line: [[7, -2], [7, 0]], width: thin, label: 2, side: e}
            - {text: '?', at: [8, 7], side: ne, color: orange}
      - text: How does the railing compare with the pool's edge at the inward corner?
        checkpoint:
          options:
            - {text: 4 meters shorter, correct: true, feedback: 'It takes the inside of this bend, which saves 2 meters in each direction.'}
            - {text: The same length, feedback: The railing turns 2 meters before the pool's edge does.}
            - {text: 4 meters longer, feedback: That happens on the outside of a bend. Here the railing is on the inside.}
      - text: The railing is $50 + 20 - 4 = 66$ meters long.
