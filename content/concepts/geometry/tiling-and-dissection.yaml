body: |
  When pieces must fill a shape, start at the **tightest spot**. A **domino** covers two squares, and it can cover the star in only one way. That piece **forces** the next one, and so on until the board is full.

  ### Pieces do not change

  A piece keeps its sides and its **area** when you move, turn or flip it. So count first: 12 squares need 6 dominoes, and dominoes can never fill 11. Two half squares count as one.

  In a pile, the top piece shows whole. Lift off the **layers** from there.

  ### Why coloring works

  Color the board like a checkerboard. Neighbors always differ, so every domino covers one dark square and one light square. A board with 5 dark and 3 light cannot be filled, however you try.

  With diagonal stripes in three colors, a straight tile of 3 squares covers one of each. On a grid of triangles, color those that point up.

  ### Find the fewest pieces

  Put dots so far apart that no piece can cover two. Five dots then need at least five pieces. Finish by showing a way with exactly five.

  Or look at just one **row**. Pieces 2 wide cannot fill a row of 7, so it needs another kind.

  ### Count the seams

  Every edge of a piece lies on the rim or in a **seam** between two pieces. Each domino above is 6 around, making $4 \times 6 = 24$. The rim uses 14, and the other 10 pair up into 5 units of seam.

  Jigsaw knobs and dents pair up too. Corners of rectangles meet in twos at a T and in fours at a cross.
figure:
  type: panels
  altText: A board of 8 squares with a star on a square that sticks out. Beside it, the board is filled by dominoes numbered 1 to 4, starting at the star.
  between: arrow
  panels:
    - {type: grid, rows: ['*___', '..._', '....'], legend: {'*': yellow star}, caption: Start here}
    - type: grid
      caption: Each is forced
      rows: ['a___', 'acc_', 'bbdd']
      regions: ['a...', 'acc.', 'bbdd']
      legend: {a: {text: 1, fill: yellow}, b: {text: 2, fill: shade}, c: {text: 3, fill: light}, d: {text: 4, fill: cream}}
recognitionCues:
  - Tiles must cover a board with no gaps.
  - A shape is cut up, and its pieces are moved or one is lost.
  - The question asks for the fewest pieces, or which shape cannot be made.
  - Papers, rugs or strips lie on top of each other.
commonMistakes:
  - Thinking that pieces must fit just because their area is right.
  - Taking the biggest piece first without checking what it leaves.
  - Flipping a piece over when you may only turn it.
  - Counting a seam once, when it uses an edge of two pieces.
beginnerBody: |
  Which piece goes where? Start at a box that **sticks out**. This tile can cover the star in only one way. Then fill what is left.

  You can **turn** a piece. It keeps its shape and its boxes.

  So **count** the boxes in a gap. The piece that fits has just as many.
beginnerFigure:
  type: panels
  altText: An L-shaped tile of 3 boxes, a shape of 6 boxes with a star on the box that sticks out, and that shape filled with two of the tiles.
  between: ['', arrow]
  panels:
    - {type: grid, rows: ['a_', 'aa'], legend: {a: yellow}, caption: Tile}
    - {type: grid, rows: ['*__', '...', '_..'], legend: {'*': yellow star}, caption: Shape}
    - {type: grid, rows: ['a__', 'aa#', '_##'], regions: ['a..', 'aab', '.bb'], legend: {a: yellow}, caption: 2 tiles fit}
beginnerRecognitionCues:
  - A piece is missing, or a shape is cut up.
  - Papers lie in a pile.
beginnerCommonMistakes:
  - Turn a piece before you say it does not fit.
  - The biggest piece is not always best. Look at what it leaves.
examples:
  - gradeBand: 1-2
    stem: Pia's puzzle has a white gap. Which piece fills it? She may turn the piece.
    figure:
      type: panels
      altText: A puzzle with a white gap of three boxes in a row and one below the left end. Piece A is a small L, piece B is a T, and piece C is a tall L.
      panels:
        - {type: grid, rows: ['####', '#...', '#.##'], caption: Puzzle}
        - {type: grid, rows: ['a_', 'aa'], legend: {a: yellow}, caption: A}
        - {type: grid, rows: ['aaa', '_a_'], legend: {a: yellow}, caption: B}
        - &pieceC {type: grid, rows: ['a_', 'a_', 'aa'], legend: {a: yellow}, caption: C}
    steps:
      - text: Count first. The gap has 4 boxes. Piece A has only 3, so it is too small.
      - text: The gap has 3 boxes in a line. One more sticks out at the **end**. Which piece is like that?
        checkpoint:
          options:
            - {text: Piece B, feedback: Its extra box is in the middle. A turn will not change that.}
            - {text: Piece C, correct: true, feedback: Its line of 3 stands up. One box sticks out at the end.}
      - text: Turn it so the line of 3 lies flat. **Piece C** fills the gap.
        figure:
          type: panels
          altText: Piece C is turned and fills the gap in the puzzle.
          between: arrow
          panels:
            - *pieceC
            - {type: grid, rows: ['####', '#aaa', '#a##'], legend: {a: yellow}, caption: It fits}
  - gradeBand: 1-2
    stem: Lev drops a paper circle, square and triangle, one at a time. Which did he drop **first**?
    figure:
      type: geometry
      altText: Three overlapping papers. The circle hides part of the triangle, and the triangle hides part of the square.
      shapes:
        - &paperSquare {rect: [0, 1.5, 4, 4], fill: shade}
        - &paperTriangle {polygon: [[1, 0], [7, 0], [3.6, 4.6]], fill: yellow}
        - {circle: [6, 2], r: 1.7, fill: teal}
    steps:
      - text: The last paper lands on top. Nothing hides it. You see the whole circle, so it was last.
      - text: Lift off the circle. Which paper is on top now?
        figure:
          type: geometry
          altText: The circle is gone. The triangle and the square still overlap.
          shapes: [*paperSquare, *paperTriangle]
        checkpoint:
          options:
            - {text: The triangle, correct: true, feedback: You can see all of it now.}
            - {text: The square, feedback: One corner of the square is still hidden.}
      - text: The square is under the triangle, at the very bottom. Lev dropped the **square** first.
        figure:
          type: geometry
          altText: Dashed lines show the hidden corner of the square under the triangle.
          shapes:
            - *paperSquare
            - *paperTriangle
            - {line: [[1.85, 1.5], [4, 1.5], [4, 4.06]], dashed: true}
  - gradeBand: 3-5
    stem: Gus covers this board with five dominoes. Each covers two squares, across or down. How many of them go down?
    figure:
      type: grid
      altText: A board of 10 squares. Row 1 has columns 1 to 3, rows 2 and 3 have columns 2 to 4, and row 4 has only column 3.
      rows: ['..._', '_...', '_...', '__._']
    steps:
      - text: Start where there is no choice. The top left square has only one neighbor, so its domino goes across.
        figure:
          type: grid
          altText: Domino 1 covers the first two squares of the top row. A star marks the last square of that row.
          rows: ['aa*_', '_...', '_...', '__._']
          regions: ['aa..', '....', '....', '....']
          legend: {a: {text: 1, fill: shade}, '*': yellow star}
      - text: Which way can the domino on the star go?
        checkpoint:
          options:
            - {text: Only down, correct: true, feedback: The square below is its only free neighbor.}
            - {text: Across or down, feedback: 'Domino 1 took the square on its left, and there is no square on its right.'}
      - text: That domino splits the second row. Each square beside it now has just one free neighbor, the one below. Then only two squares are left.
        figure:
          type: grid
          altText: The full board. Domino 1 goes across, and dominoes 2, 3, 4 and 5 go down.
          rows: ['aab_', '_cbd', '_ced', '__e_']
          regions: ['aab.', '.cbd', '.ced', '..e.']
          legend: {a: {text: 1, fill: shade}, b: {text: 2, fill: cream}, c: {text: 3, fill: cream}, d: {text: 4, fill: cream}, e: {text: 5, fill: cream}}
      - text: Every domino was forced, so this is the only way. **4 dominoes** go down.
  - gradeBand: 3-5
    stem: Noor lays nap mats on this floor of 14 squares. Each mat covers two squares that share a side, and mats may not overlap. What is the greatest number of mats that fit?
    figure:
      type: grid
      altText: A floor with rows of 3, 5, 4 and 2 squares.
      rows: ['_..._', '.....', '_....', '__.._']
    steps:
      - text: There is enough area for $14 \div 2 = 7$ mats, but they may not fit. To find out, color the floor like a checkerboard. It has 8 dark squares and 6 light ones.
        figure:
          type: grid
          altText: The floor colored like a checkerboard, with 8 dark squares and 6 light squares.
          rows: ['_#.#_', '#.#.#', '_#.#.', '__#._']
      - text: Picture one mat anywhere on the floor. What does it cover?
        checkpoint:
          options:
            - {text: It depends on where it lies, feedback: 'Try a few spots, across and down. Squares of the same color touch only at corners.'}
            - {text: One dark and one light, correct: true, feedback: Squares that share a side never match.}
      - text: So at most how many mats can there be?
        checkpoint:
          options:
            - {text: '6', correct: true, feedback: 'Each mat needs its own light square, and there are only 6.'}
            - {text: '7', feedback: Seven mats would need 7 light squares.}
            - {text: '8', feedback: 'There are 8 dark squares, but the light ones run out first.'}
      - text: Last, check that 6 really fit. The picture shows one way, so the answer is **6 mats**.
        figure:
          type: grid
          altText: Six mats, numbered 1 to 6, lie across the floor. Two dark squares are left over.
          rows: ['_aa#_', 'bbcc#', '_ddee', '__ff_']
          regions: ['.aa..', 'bbcc.', '.ddee', '..ff.']
          legend: {a: {text: 1, fill: cream}, b: {text: 2, fill: cream}, c: {text: 3, fill: cream}, d: {text: 4, fill: cream}, e: {text: 5, fill: cream}, f: {text: 6, fill: cream}}
  - gradeBand: 6-8
    stem: A square frame is made of four identical boards, each 3 inches wide. Ivo takes it apart and lays the boards side by side. They make a solid square. What was the area of the frame's opening?
    figure:
      type: panels
      altText: Four boards chase each other around a square opening. Beside them, the same four boards are stacked into a solid square.
      between: arrow
      panels:
        - type: geometry
          shapes:
            - &bottomBoard {rect: [0, 0, 12, 3], fill: shade}
            - &rightBoard {rect: [12, 0, 3, 12], fill: light}
            - &topBoard {rect: [3, 12, 12, 3], fill: shade}
            - &leftBoard {rect: [0, 3, 3, 12], fill: light}
        - type: geometry
          shapes:
            - {rect: [0, 0, 12, 3], fill: shade}
            - {rect: [0, 3, 12, 3], fill: light}
            - {rect: [0, 6, 12, 3], fill: shade}
            - {rect: [0, 9, 12, 3], fill: light}
            - {length: [[12, 0], [12, 3]], label: 3, side: e}
    steps:
      - text: The boards keep their sides and their area, so measure them where it is easy. The solid square is four widths tall, so each board is $4 \times 3 = 12$ inches long.
      - text: How long is one outer side of the frame?
        checkpoint:
          options:
            - {text: 12 inches, feedback: One board does not reach the corner. The end of the next board finishes the side.}
            - {text: 15 inches, correct: true, feedback: 'Each side is one length and one width: $12 + 3 = 15$.'}
            - {text: 18 inches, feedback: 'Each side includes the end of only one other board, not two.'}
      - text: The frame and its opening together cover $15 \times 15 = 225$ square inches. The wood alone covers $12 \times 12 = 144$, just as it does in the solid square.
        figure:
          type: geometry
          altText: The bottom side of the frame is split into a length of 12 and a width of 3. The opening has a question mark.
          shapes:
            - {rect: [3, 3, 9, 9], fill: cream, label: '?'}
            - *bottomBoard
            - *rightBoard
            - *topBoard
            - *leftBoard
            - {length: [[0, 0], [12, 0]], label: 12, side: s, color: orange}
            - {length: [[12, 0], [15, 0]], label: 3, side: s, color: orange}
            - {dimension: [[15, 0], [15, 15]], label: 15, side: e}
      - text: The opening had an area of $225 - 144 = 81$ square inches.
  - gradeBand: 6-8
    stem: Amara cuts this whole 5-by-7 tray of fudge along the lines. Every piece is a 2-by-2 square or a 1-by-1 square. What is the least number of pieces she can get?
    figure:
      type: grid
      altText: A tray with 5 rows of 7 squares.
      rows: ['.......', '.......', '.......', '.......', '.......']
    steps:
      - text: Few pieces means many large ones. Area would allow 8, since $8 \times 4 = 32$, but the odd sides waste space. To find the true limit, put a dot wherever an even row meets an even column.
        figure:
          type: grid
          altText: Six dots mark the squares in rows 2 and 4 and columns 2, 4 and 6.
          rows: ['.......', '.o.o.o.', '.......', '.o.o.o.', '.......']
          legend: {o: black circle}
      - text: Slide a 2-by-2 piece around the tray. How many dots does it cover?
        checkpoint:
          options:
            - {text: Sometimes none, feedback: Any two neighboring rows include an even row. The same goes for columns.}
            - {text: Sometimes two, feedback: Covering two dots takes a piece at least 3 squares long.}
            - {text: Always one, correct: true, feedback: It spans exactly one even row and one even column.}
      - text: Every large piece uses up a dot, so there are at most 6 of them. And 6 do fit.
        figure:
          type: grid
          altText: Six 2-by-2 pieces, each with one dot, leave the last row and the last column uncovered.
          rows: ['######.', '#o#o#o.', '######.', '#o#o#o.', '.......']
          regions: ['aabbcc.', 'aabbcc.', 'ddeeff.', 'ddeeff.', '.......']
          legend: {o: {shape: circle, shapeFill: black, fill: shade}}
      - text: They leave $35 - 6 \times 4 = 11$ small squares. The least number of pieces is $6 + 11 = 17$.
