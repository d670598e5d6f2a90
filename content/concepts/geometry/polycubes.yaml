body: |
  A picture hides some cubes, but the top of a tower tells you how tall it is. Write each height on a **map** of the building, seen from above. Then add: this building has $3 + 2 + 2 + 1 = 8$ cubes.

  ### Slice it

  A solid puzzle is a stack of flat ones. Count this building by **layers** and you get $4 + 3 + 1 = 8$ again. You can also slice from front to back, or from left to right. Draw each slice to see which hidden cubes touch or line up.

  ### Why a view hides cubes

  Look from the front, and towers that stand one behind another overlap. So a **view** shows only the **tallest** height in each line. Shorter towers can change without changing the outline.

  The back outline is the front one, flipped. For the most cubes, make each tower as tall as both views allow. For the fewest, let one tower serve both views.

  ### Paint and glue

  A cube has 6 faces, and each neighbor covers one. So every glued joint hides 2 faces.

  To count the whole surface, add the top, front and side views and double the total. Then add any walls that face each other across a gap. Or go by layers: each has as many side faces as its perimeter.

  ### Four kinds of cube

  Paint a big cube that is 5 cubes long. It has:

  - 8 **corner** cubes, painted on 3 faces.
  - 3 **edge** cubes on each of 12 edges, painted on 2.
  - 9 **face** cubes on each of 6 faces, painted on 1.
  - $3 \times 3 \times 3 = 27$ **inside** cubes, with no paint.

  The inside is a smaller box. Each painted side peels one layer off it.
figure:
  type: panels
  altText: A building of four towers beside its map. The back row has heights 3 and 2, and the front row has heights 2 and 1.
  between: arrow
  panels:
    - {type: cubes, heights: [[3, 2], [2, 1]], caption: Building}
    - {type: grid, rows: ['32', '21'], cell: 36, right: [back, front], caption: Map}
widget:
  type: cubeStack
  heights: [[1, 1, 1], [0, 0, 0]]
  show: views
  challenge:
    prompt: Match both dashed views with only 6 cubes.
    success: The towers of 2 and 3 each show in both views. A tower that does two jobs saves cubes.
    front: [2, 3, 1]
    side: [2, 3]
    count: 6
recognitionCues:
  - A picture shows stacked cubes, and some are out of sight.
  - You get a view from the front, the side or above.
  - A block is painted, dipped or glued, then taken apart.
commonMistakes:
  - Counting only the cubes that you can see.
  - Counting an edge or corner cube once for every face that it shows.
  - Adding the heights along a line of sight. A view shows only the tallest.
  - Forgetting to check whether the bottom is painted.
beginnerBody: |
  Blocks can hide! A block up high has blocks under it. Pull the **towers** apart in your mind. Then add.

  $$3 + 1 + 1 = 5$$

  From above, you see only the top of each tower. From the front, near blocks hide far ones. From the back, left and right swap.
beginnerFigure:
  type: panels
  altText: Two single blocks hide the bottom of a tower of 3. When the towers are pulled apart, the hidden block shows, marked with dots.
  between: arrow
  panels:
    - {type: cubes, heights: [[3, 1], [1, 0]], unit: 30, caption: You see 4}
    - {type: cubes, heights: [[3, 0, 1], [0, 0, 0], [1, 0, 0]], cubes: [[0, 2, 0, dots]], unit: 30, caption: There are 5}
beginnerWidget:
  type: cubeStack
  heights: [[1, 1], [1, 0]]
  show: hidden
  challenge:
    prompt: Tap the numbers to build with 5 blocks. Make 1 block hide.
    success: You see only 4 blocks. The hidden one still counts.
    count: 5
    hidden: 1
beginnerRecognitionCues:
  - You need to count blocks in a picture.
  - Someone looks from the top, the front or the back.
  - Blocks get paint or glue.
beginnerCommonMistakes:
  - Do not skip the hidden blocks at the bottom.
  - One block can show 3 sides. Count it only once.
examples:
  - gradeBand: 1-2
    stem: Nell has 10 blocks in a box. She takes some out and builds these towers. How many blocks are still in the box?
    figure:
      type: cubes
      altText: Three towers that touch. The tallest is at the back. A tower of 2 is on its right, and a single block is in front of it.
      heights: [[3, 2], [1, 0]]
    steps:
      - text: Some blocks may hide, so count tower by tower. The two short towers have 1 block and 2 blocks.
      - text: How many blocks are in the tall tower?
        checkpoint:
          options:
            - {text: '2', feedback: You can see 2. One more is under them.}
            - {text: '3', correct: true, feedback: It is 1 block taller than the tower of 2.}
      - text: Nell used $1 + 3 + 2 = 6$ blocks.
        figure:
          type: panels
          altText: The three towers stand apart. They have 1, 3 and 2 blocks.
          between: +
          panels:
            - {type: cubes, heights: [[1]], unit: 32, caption: 1}
            - {type: cubes, heights: [[3]], unit: 32, caption: 3}
            - {type: cubes, heights: [[2]], unit: 32, caption: 2}
      - text: 'Take them away from 10: $10 - 6 = 4$. There are **4 blocks** in the box.'
  - gradeBand: 1-2
    stem: Otis glues 3 blocks together. He puts a sticker on every side with no glue, even underneath. How many stickers does he use?
    figure:
      type: cubes
      altText: Three blocks in a row. The middle one is shaded and the two ends are white.
      cubes: [[0, 0, 0, white], [1, 0, 0, shade], [2, 0, 0, white]]
    steps:
      - text: You cannot see every side. So think about the glue. A block has 6 sides. Each block that it touches covers 1.
      - text: Each white block touches 1 block. It gets $6 - 1 = 5$ stickers.
      - text: How many stickers does the middle block get?
        checkpoint:
          options:
            - {text: '2', feedback: You see 2 sides. It has a back and a bottom too.}
            - {text: '4', correct: true, feedback: 'It touches 2 blocks, and $6 - 2 = 4$.'}
            - {text: '5', feedback: The middle block has glue on two sides.}
      - text: 'Add them up: $5 + 4 + 5 = 14$. Otis uses **14 stickers**.'
        figure:
          type: panels
          altText: The three blocks stand apart. They get 5, 4 and 5 stickers.
          between: +
          panels:
            - {type: cubes, heights: [[1]], fill: white, unit: 32, caption: 5}
            - {type: cubes, heights: [[1]], unit: 32, caption: 4}
            - {type: cubes, heights: [[1]], fill: white, unit: 32, caption: 5}
  - gradeBand: 3-5
    stem: Cube-shaped crates are stacked on a dock in 2 rows of 3 towers. Here are their outlines from the front and from the side. The back row is the taller one. At most how many crates are there?
    figure:
      type: panels
      altText: The front outline has heights 3, 1 and 2. The side outline has heights 2 and 3.
      panels:
        - &frontView {type: grid, rows: ['#__', '#_#', '###'], cell: 26, caption: Front}
        - &sideView {type: grid, rows: ['_#', '##', '##'], cell: 26, caption: Side}
    steps:
      - text: Each outline sets a height limit for a whole line of towers. Draw a map. Write the front limits below it and the side limits beside it.
        figure:
          type: grid
          altText: An empty map of 2 rows and 3 columns. The columns have limits 3, 1 and 2. The back row has limit 3 and the front row has limit 2. The front left square has a question mark.
          rows: ['...', '?..']
          left: [back, front]
          right: [3, 2]
          bottom: [3, 1, 2]
      - text: How tall can the tower with the question mark be?
        checkpoint:
          options:
            - {text: 2 crates, correct: true, feedback: 'It must obey both limits, so the smaller one wins.'}
            - {text: 3 crates, feedback: Then the front row would look 3 tall from the side.}
            - {text: 5 crates, feedback: Both outlines show the same tower. Their heights do not add.}
      - text: Give every tower the smaller of its two limits. Both outlines still come out right.
        figure:
          type: panels
          altText: The finished map has 3, 1 and 2 in the back row and 2, 1 and 2 in the front row.
          panels:
            - {type: grid, rows: ['312', '212'], cell: 32, caption: Map}
            - {type: cubes, heights: [[3, 1, 2], [2, 1, 2]], allowHidden: true, caption: Crates}
      - text: The back row has $3 + 1 + 2 = 6$ and the front row has $2 + 1 + 2 = 5$. There are at most $6 + 5 = 11$ crates.
  - gradeBand: 6-8
    stem: A cake is 5 inches long, 4 wide and 3 tall. Bram frosts its top and four sides, then cuts it into 1-inch cubes. How many more cubes have exactly two frosted faces than have none?
    figure:
      type: cubes
      altText: A block of cubes that is 5 long, 4 wide and 3 tall.
      heights: &cakeHeights [[3, 3, 3, 3, 3], [3, 3, 3, 3, 3], [3, 3, 3, 3, 3], [3, 3, 3, 3, 3]]
      fill: light
    steps:
      - text: A cube's position decides its frosting. It gets two faces where exactly two frosted sides meet. Along the top edges, leaving out the corners, there are $3 + 2 + 3 + 2 = 10$.
        figure:
          type: cubes
          altText: The ten cubes along the top edges are highlighted. The four top corners are not.
          heights: *cakeHeights
          fill: light
          cubes: [[1, 0, 2, orange], [2, 0, 2, orange], [3, 0, 2, orange], [1, 3, 2, orange], [2, 3, 2, orange], [3, 3, 2, orange], [0, 1, 2, orange], [0, 2, 2, orange], [4, 1, 2, orange], [4, 2, 2, orange]]
      - text: Each upright edge is 3 cubes tall. How many of those 3 have exactly two frosted faces?
        checkpoint:
          options:
            - {text: '1', feedback: 'The underside has no frosting, so the bottom corner has only two frosted faces.'}
            - {text: '2', correct: true, feedback: 'The middle and bottom cubes do. That makes $10 + 4 \times 2 = 18$ in all.'}
            - {text: '3', feedback: 'The top corner is also frosted on top, so it has three.'}
      - text: Now peel away every frosted cube. What size is the box that remains?
        figure:
          type: cubes
          altText: The lower two cubes of each upright edge are now highlighted too.
          heights: *cakeHeights
          fill: light
          cubes: [[1, 0, 2, orange], [2, 0, 2, orange], [3, 0, 2, orange], [1, 3, 2, orange], [2, 3, 2, orange], [3, 3, 2, orange], [0, 1, 2, orange], [0, 2, 2, orange], [4, 1, 2, orange], [4, 2, 2, orange], [0, 0, 0, orange], [0, 0, 1, orange], [4, 0, 0, orange], [4, 0, 1, orange], [4, 3, 0, orange], [4, 3, 1, orange]]
        checkpoint:
          options:
            - {text: $3 \times 2 \times 1$, feedback: The bottom layer stays. Only the top is peeled from the height.}
            - {text: $4 \times 3 \times 2$, feedback: The length and the width each lose a layer at both ends.}
            - {text: $3 \times 2 \times 2$, correct: true, feedback: 'The length and the width lose 2 each, and the height loses 1.'}
      - text: So 18 cubes have two frosted faces and $3 \times 2 \times 2 = 12$ have none. That is $18 - 12 = 6$ more.
  - gradeBand: 6-8
    stem: Kiri glues ten 1-inch cubes into this sculpture and covers it with gold leaf, underside included. How many square inches does she cover?
    figure:
      type: panels
      altText: A sculpture beside its map. The back row has heights 3, 1 and 2, and the front row has heights 2, 1 and 1.
      panels:
        - {type: cubes, heights: [[3, 1, 2], [2, 1, 1]], caption: Sculpture}
        - {type: grid, rows: ['312', '211'], cell: 32, caption: Heights}
    steps:
      - text: Sort the faces by the way they point, so that none is missed. You see 6 from above, 6 from the front and 5 from the right.
        figure:
          type: panels
          altText: The top view has 6 squares, the front view has 6, and the side view has 5.
          panels:
            - {type: grid, rows: ['###', '###'], cell: 26, caption: Top}
            - *frontView
            - *sideView
      - text: Opposite views have the same area, so the six views show $2 \times (6 + 6 + 5) = 34$ faces.
      - text: Here is the back row alone. How many of its left and right faces need gold but cannot be seen from either side?
        figure:
          type: grid
          altText: The back row as a flat slice, with towers of 3, 1 and 2.
          rows: ['#__', '#_#', '###']
        checkpoint:
          options:
            - {text: '0', feedback: Look into the dip. The towers on both sides block the view of its walls.}
            - {text: '2', correct: true, feedback: Two walls face each other across the dip.}
            - {text: '3', feedback: 'The top cube of the tall tower shows from the right, so it is counted already.'}
      - text: No other line of towers has a dip. Kiri covers $34 + 2 = 36$ square inches.
        figure:
          type: grid
          altText: The two walls of the dip are highlighted.
          rows: ['#__', '#_#', '###']
          lines: [{through: [[1, 1], [2, 1]], color: orange}, {through: [[1, 2], [2, 2]], color: orange}]
