body: |
  A picture hides some cubes, but the top of a tower tells you how tall it is. Write each height on a **map** of the building, seen from above. Then add: this building has $3 + 2 + 2 + 1 = 8$ cubes.

  ### Slice it

  Count the first building by **layers**, from the floor up, and you get $4 + 3 + 1 = 8$ again. You can also slice from front to back, or from left to right. Draw each slice to see which hidden cubes touch or line up.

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

  Peel one layer off each painted side to leave the unpainted box.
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
    prompt: Use only 6 cubes to fill both dashed outlines, from the front and from the side.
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
    stem: Otis glues 3 blocks together. He puts a sticker on every square side with no glue, even on the bottom. How many stickers does he use?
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
    stem: Tia builds a tunnel for her toy train. The opening runs straight through to the back, and there are no other gaps. How many cubes does she use?
    figure:
      type: cubes
      altText: An arch of cubes that is 5 wide, 3 tall and 3 deep. Its top layer is 3 wide, and its opening is 1 wide and 2 tall.
      heights: &tunnelHeights [[2, 3, 3, 3, 2], [2, 3, 3, 3, 2], [2, 3, 3, 3, 2]]
      remove: &tunnelOpening [[2, 0, 0], [2, 0, 1], [2, 1, 0], [2, 1, 1], [2, 2, 0], [2, 2, 1]]
    steps:
      - text: Many cubes are hidden, but you can see the whole front. So cut the tunnel like a loaf of bread. It makes 3 slices that all match the front one.
        figure:
          type: cubes
          altText: The front slice of the tunnel is highlighted. Two matching slices stand behind it.
          heights: *tunnelHeights
          remove: *tunnelOpening
          cubes: [[0, 0, 0, orange], [1, 0, 0, orange], [3, 0, 0, orange], [4, 0, 0, orange], [0, 0, 1, orange], [1, 0, 1, orange], [3, 0, 1, orange], [4, 0, 1, orange], [1, 0, 2, orange], [2, 0, 2, orange], [3, 0, 2, orange]]
      - text: How many cubes are in the front slice?
        checkpoint:
          options:
            - {text: '11', correct: true, feedback: 'From the floor up, its rows have $4 + 4 + 3 = 11$.'}
            - {text: '13', feedback: The middle is not a full tower. Its two lower spots are empty.}
            - {text: '15', feedback: That is a full 5 by 3 wall. Leave out the opening and the top corners.}
      - text: There are 3 slices of 11 cubes, so Tia uses $3 \times 11 = 33$ cubes.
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
    stem: Bram paints all six sides of a solid block of cubes. Then he pulls off every cube with paint on it, and only this 3 by 2 by 1 slab is left. How many more cubes have exactly two painted faces than exactly one?
    figure:
      type: cubes
      altText: A slab of cubes that is 3 long, 2 wide and 1 tall.
      heights: [[1, 1, 1], [1, 1, 1]]
      fill: white
    steps:
      - text: A cube's position decides its paint, so rebuild the block first. What size was it?
        checkpoint:
          options:
            - {text: $4 \times 3 \times 2$, feedback: 'A layer came off both ends in each direction, not just one.'}
            - {text: $5 \times 4 \times 2$, feedback: 'The bottom was painted too, so the height also lost two layers.'}
            - {text: $5 \times 4 \times 3$, correct: true, feedback: 'The length, the width and the height each lost two layers.'}
      - text: Cubes with one painted face fill the middle of each side. The top has 6, the front has 3 and the right has 2. With the opposite sides, that makes $2 \times (6 + 3 + 2) = 22$.
        figure:
          type: cubes
          altText: A block that is 5 long, 4 wide and 3 tall. The middle cubes of its top, front and right sides are highlighted.
          heights: &blockHeights [[3, 3, 3, 3, 3], [3, 3, 3, 3, 3], [3, 3, 3, 3, 3], [3, 3, 3, 3, 3]]
          fill: light
          cubes: [[1, 1, 2, orange], [2, 1, 2, orange], [3, 1, 2, orange], [1, 2, 2, orange], [2, 2, 2, orange], [3, 2, 2, orange], [1, 0, 1, orange], [2, 0, 1, orange], [3, 0, 1, orange], [4, 1, 1, orange], [4, 2, 1, orange]]
      - text: Two painted sides meet along each edge. How many of the 5 cubes on a long edge have exactly two painted faces?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: 'The two end cubes are corners, with three painted faces.'}
            - {text: '4', feedback: An edge has a corner cube at both ends.}
            - {text: '5', feedback: A third painted side meets the edge at each end.}
      - text: Without their corners, the edges have 3, 2 or 1 cubes. There are four edges of each length, which makes $4 \times (3 + 2 + 1) = 24$.
        figure:
          type: cubes
          altText: The cubes along the edges of the block are highlighted. The corners are not.
          heights: *blockHeights
          fill: light
          cubes: [[1, 0, 2, orange], [2, 0, 2, orange], [3, 0, 2, orange], [1, 3, 2, orange], [2, 3, 2, orange], [3, 3, 2, orange], [1, 0, 0, orange], [2, 0, 0, orange], [3, 0, 0, orange], [0, 1, 2, orange], [0, 2, 2, orange], [4, 1, 2, orange], [4, 2, 2, orange], [4, 1, 0, orange], [4, 2, 0, orange], [0, 0, 1, orange], [4, 0, 1, orange], [4, 3, 1, orange]]
      - text: There are $24 - 22 = 2$ more cubes with two painted faces than with one.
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
