body: |
  When a picture grows, look for what is **new**. At every step, this T gains one tile on each of its three arms. So Picture 10 has three arms of 10 around one center tile, or $3 \times 10 + 1 = 31$ tiles.

  ### The same piece each time

  The T grows by 3 at every step: 4, 7, 10, … You can use that backward too. A T with 25 tiles has grown by 21 since Picture 1. That takes 7 steps, so it is Picture 8.

  ### Why odd numbers make squares

  To enlarge a 3 by 3 square, add 3 tiles on top, 3 on the side and 1 in the corner. Each such layer is the next odd number. So odd numbers, starting from 1, add up to a **square number**:

  $$1 + 3 + 5 + 7 = 4 \times 4$$

  ### Staircases

  Rows of 1, 2, 3, 4, … tiles give the **triangular numbers** 1, 3, 6, 10, … Two copies of a 4-step staircase fit together as a 4 by 5 rectangle, so one has $4 \times 5 \div 2 = 10$ tiles. With $n$ steps, that is $n \times (n + 1) \div 2$.

  Two staircases that differ by one step make a square: $6 + 10 = 16$.

  ### Take a hard picture apart

  1. Split it into strips, rectangles and staircases. Sort sticks into flat and upright, or border and inside.
  2. Describe each part using the picture's number. In Picture 3, each arm of the T has 3 tiles.
  3. Use the clue to find which picture it is. To compare two parts, match their rows or follow the gap between them.
  4. Count the part you were asked about.
figure:
  type: panels
  altText: Three T shapes with 4, 7 and 10 tiles. Each has a black center tile, and the newest tile at the end of each arm is highlighted.
  panels:
    - {type: grid, rows: ['yky', '_y_'], legend: &tiles {y: yellow, k: black}, caption: '1'}
    - {type: grid, rows: ['y#k#y', '__#__', '__y__'], legend: *tiles, caption: '2'}
    - {type: grid, rows: ['y##k##y', '___#___', '___#___', '___y___'], legend: *tiles, caption: '3'}
widget:
  type: growingPattern
  pattern: square
  stage: 2
  maxStage: 8
  showRule: true
  challenge:
    prompt: Watch the new yellow tiles. Which square has 13 more tiles than the one before it?
    success: The new layers are the odd numbers. 13 is the 7th of them, and all seven add up to $7 \times 7 = 49$.
    stage: 7
recognitionCues:
  - “The first three are shown,” and you are asked about a much later one.
  - Tiles, dots or sticks are added in the same way each time.
  - You know one part of a later picture and need another part.
commonMistakes:
  - Doubling Picture 5 to get Picture 10. Some parts do not grow, and others grow faster.
  - Counting a shared stick or tile twice.
  - Adding 10 steps to get from Picture 1 to Picture 10. There are only 9.
beginnerBody: |
  This cup grows the same way each time. Look for the **new** blocks. Each side gets 1 more, so the cup gets 2 more.

  The cups have 5, 7 and 9 blocks. The next cup has $9 + 2 = 11$.

  Sometimes the new part gets bigger too. Check every picture.
beginnerFigure:
  type: grid
  altText: Three cups made of 5, 7 and 9 blocks. In the second and third cups, the two new top blocks are highlighted.
  rows: ['________y_y', '____y_y_#_#', '#_#_#_#_#_#', '###_###_###']
  legend: *tiles
  bottom: ['', 5, '', '', '', 7, '', '', '', 9, '']
beginnerWidget:
  type: growingPattern
  pattern: cross
  stage: 2
  maxStage: 6
  challenge:
    prompt: Grow the picture until it has 17 tiles. Watch where the new tiles go.
    success: Each of the 4 arms gets 1 new tile. So it goes 5, 9, 13, 17.
    count: 17
beginnerRecognitionCues:
  - Each picture is like the last one, but bigger.
  - You need a picture that is not drawn.
beginnerCommonMistakes:
  - Add only the new part, not the whole first picture.
  - Does it ask how many **in all**, or how many **more**?
examples:
  - gradeBand: 1-2
    stem: Uma builds longer and longer fences from sticks. How many sticks are in Fence 5?
    figure:
      type: geometry
      altText: Fence 1 has 2 posts and 2 rails. Fence 2 has 3 posts and 4 rails. Fence 3 has 4 posts and 6 rails.
      shapes:
        - {text: Fence 1, at: [-0.5, 6], side: w}
        - {matches: [[0, 5], [0, 7]]}
        - {matches: [[2, 5], [2, 7]]}
        - {matches: [[0, 5.6], [2, 5.6]]}
        - {matches: [[0, 6.3], [2, 6.3]]}
        - {text: Fence 2, at: [-0.5, 3.5], side: w}
        - {matches: [[0, 2.5], [0, 4.5]]}
        - {matches: [[2, 2.5], [2, 4.5]]}
        - {matches: [[4, 2.5], [4, 4.5]]}
        - {matches: [[0, 3.1], [2, 3.1], [4, 3.1]]}
        - {matches: [[0, 3.8], [2, 3.8], [4, 3.8]]}
        - {text: Fence 3, at: [-0.5, 1], side: w}
        - &firstPost {matches: [[0, 0], [0, 2]]}
        - &secondPost {matches: [[2, 0], [2, 2]]}
        - &thirdPost {matches: [[4, 0], [4, 2]]}
        - &fourthPost {matches: [[6, 0], [6, 2]]}
        - &lowerRails {matches: [[0, 0.6], [2, 0.6], [4, 0.6], [6, 0.6]]}
        - &upperRails {matches: [[0, 1.3], [2, 1.3], [4, 1.3], [6, 1.3]]}
    steps:
      - text: You do not need to start over for each fence. Find Fence 1 inside Fence 2, and see what is new.
      - text: How many new sticks does each fence get?
        checkpoint:
          options:
            - {text: '2', feedback: Two new sticks lie flat. One more stands at the end.}
            - {text: '3', correct: true, feedback: 'Two lie flat and one stands up. The fences have 4, 7 and 10 sticks.'}
            - {text: '4', feedback: 'Fence 1 has 4 sticks. But the new part uses a post that is already there.'}
      - text: Fence 3 has 10 sticks. It must grow two more times to become Fence 5.
        figure:
          type: geometry
          altText: Fence 3, with 10 sticks, and two new parts of 3 sticks each.
          shapes:
            - *firstPost
            - *secondPost
            - *thirdPost
            - *fourthPost
            - *lowerRails
            - *upperRails
            - {line: [[6.25, 0.6], [7.75, 0.6]], color: orange, width: thick}
            - {line: [[6.25, 1.3], [7.75, 1.3]], color: orange, width: thick}
            - {line: [[8, 0.1], [8, 1.9]], color: orange, width: thick}
            - {line: [[8.25, 0.6], [9.75, 0.6]], color: blue, width: thick}
            - {line: [[8.25, 1.3], [9.75, 1.3]], color: blue, width: thick}
            - {line: [[10, 0.1], [10, 1.9]], color: blue, width: thick}
            - {text: 10, at: [3, 0], side: s}
            - {text: '+3', at: [7.1, 0], side: s, color: orange}
            - {text: '+3', at: [9.1, 0], side: s, color: blue}
      - text: Fence 5 has $10 + 3 + 3 = 16$ sticks.
  - gradeBand: 1-2
    stem: Kai builds cakes from blocks. They keep growing like this. How many **more** blocks does Cake 5 have than Cake 3?
    figure:
      type: panels
      altText: Cake 1 is a row of 2 blocks. Cake 2 has rows of 2 and 4. Cake 3 has rows of 2, 4 and 6.
      panels:
        - {type: grid, rows: ['##'], caption: Cake 1}
        - {type: grid, rows: ['_##_', '####'], caption: Cake 2}
        - {type: grid, rows: ['__##__', '_####_', '######'], caption: Cake 3}
    steps:
      - text: Each cake is the last cake on top of a new bottom row. So far, the rows have 2, 4 and 6 blocks.
      - text: How many blocks are in the bottom row of Cake 4?
        checkpoint:
          options:
            - {text: '6', feedback: That is the bottom row of Cake 3. The new row is longer.}
            - {text: '7', feedback: The new row sticks out on the left and on the right.}
            - {text: '8', correct: true, feedback: Each new row is 2 blocks longer.}
      - text: Then Cake 5 gets a row of 10. Cake 3 is still there on top, so count only the two new rows.
        figure:
          type: grid
          altText: Cake 5 is Cake 3 on top of two new rows of 8 and 10 blocks.
          rows: ['____##____', '___####___', '__######__', '_yyyyyyyy_', 'yyyyyyyyyy']
          legend: *tiles
          right: ['', '', '', 8, 10]
      - text: Cake 5 has $8 + 10 = 18$ more blocks.
  - gradeBand: 3-5
    stem: Zuri makes bigger and bigger flags from tiles. The first three are shown. One of her flags has 19 black tiles in its pole. How many tiles are in the cloth beside that pole?
    figure:
      type: panels
      altText: Three flags with black poles of 3, 5 and 7 tiles. Their cloths are staircases of 1, 3 and 6 tiles.
      panels:
        - {type: grid, rows: ['k#', 'k_', 'k_'], legend: *tiles, caption: Flag 1}
        - {type: grid, rows: ['k#_', 'k##', 'k__', 'k__', 'k__'], legend: *tiles, caption: Flag 2}
        - {type: grid, rows: ['k#__', 'k##_', 'k###', 'k___', 'k___', 'k___', 'k___'], legend: *tiles, caption: Flag 3}
    steps:
      - text: The pole tells you which flag it is. The poles have 3, 5, 7, … tiles. Which flag has a pole of 19?
        checkpoint:
          options:
            - {text: Flag 8, feedback: 'The pole grows 8 times, but it starts from Flag 1.'}
            - {text: Flag 9, correct: true, feedback: 'From 3 to 19 is 8 steps of 2, and 8 steps after Flag 1 comes Flag 9.'}
            - {text: Flag 17, feedback: 'The pole gains 2 tiles each time, not 1.'}
      - text: The cloth of Flag 9 has rows of 1, 2, 3, and so on up to 9. A rectangle is easier to count than a staircase, so turn a second copy upside down and fit the two together.
      - text: How big is the rectangle?
        checkpoint:
          options:
            - {text: 9 by 10, correct: true, feedback: 'The row of 1 meets the row of 9, so every row has 10 tiles.'}
            - {text: 9 by 9, feedback: The bottom row has 9 tiles from the cloth and 1 more from the copy.}
      - text: The cloth is half of the rectangle. It has $9 \times 10 \div 2 = 45$ tiles.
        figure:
          type: grid
          altText: A shaded staircase with rows of 1 to 9 tiles. A second copy, upside down, completes a rectangle.
          cell: 18
          rows: ['#yyyyyyyyy', '##yyyyyyyy', '###yyyyyyy', '####yyyyyy', '#####yyyyy', '######yyyy', '#######yyy', '########yy', '#########y']
          legend: *tiles
  - gradeBand: 6-8
    stem: Anton lays out larger and larger podiums with matchsticks. The first three are shown. How many matchsticks are in Podium 10?
    figure:
      type: geometry
      altText: Three podiums of matchstick squares. The first is 1 square, the second has rows of 1 and 3 squares, and the third has rows of 1, 3 and 5.
      shapes:
        - {matches: [[0, 4], [1, 4], [1, 5], [0, 5]], closed: true}
        - {text: 1, at: [0.5, 4], side: s}
        - {matches: [[3, 4], [4, 4], [5, 4], [6, 4], [6, 5], [5, 5], [4, 5], [3, 5]], closed: true}
        - {matches: [[4, 4], [4, 5], [4, 6], [5, 6], [5, 5], [5, 4]]}
        - {text: 2, at: [4.5, 4], side: s}
        - {matches: [[0, 0], [1, 0], [2, 0], [3, 0], [4, 0], [5, 0], [5, 1], [4, 1], [3, 1], [2, 1], [1, 1], [0, 1]], closed: true}
        - {matches: [[1, 0], [1, 1], [1, 2], [2, 2], [3, 2], [4, 2], [4, 1], [4, 0]]}
        - {matches: [[2, 0], [2, 1], [2, 2], [2, 3], [3, 3], [3, 2], [3, 1], [3, 0]]}
        - {text: 3, at: [2.5, 0], side: s}
    steps:
      - text: Squares share sticks, so count upright and flat sticks separately. Podium 10 has ten rows, with 1, 3, 5, …, 19 squares.
      - text: 'Each row has one more upright stick than squares. That gives $2 + 4 + \dots + 20$, which is twice a triangular number: $10 \times 11 = 110$.'
        figure:
          type: geometry
          altText: Podium 3 with its upright sticks highlighted. Its rows have 2, 4 and 6 of them.
          shapes:
            - {line: [[0, 0], [5, 0]], color: gray}
            - {line: [[0, 1], [5, 1]], color: gray}
            - {line: [[1, 2], [4, 2]], color: gray}
            - {line: [[2, 3], [3, 3]], color: gray}
            - {matches: [[0, 0], [0, 1]]}
            - {matches: [[1, 0], [1, 1], [1, 2]]}
            - {matches: [[2, 0], [2, 1], [2, 2], [2, 3]]}
            - {matches: [[3, 0], [3, 1], [3, 2], [3, 3]]}
            - {matches: [[4, 0], [4, 1], [4, 2]]}
            - {matches: [[5, 0], [5, 1]]}
            - {text: 2, at: [5.7, 2.5], color: orange}
            - {text: 4, at: [5.7, 1.5], color: orange}
            - {text: 6, at: [5.7, 0.5], color: orange}
      - text: Podium 10 has $1 + 3 + \dots + 19 = 10^2$ squares, each with a flat stick on top. How many flat sticks are there in all?
        checkpoint:
          options:
            - {text: '100', feedback: The sticks along the ground are not on top of any square. Count them too.}
            - {text: '119', correct: true, feedback: 'There are 100 tops, plus 19 sticks along the ground.'}
            - {text: '200', feedback: 'Above the ground, the bottom of one square is the top of another. Count that stick once.'}
      - text: Podium 10 has $110 + 119 = 229$ matchsticks.
  - gradeBand: 6-8
    stem: A weaver's designs keep growing as shown. One design has 46 more cells than the design before it. How many cells does it have?
    figure:
      type: panels
      altText: Three designs, each made of two equal squares that overlap in one corner cell. The squares have sides of 2, 3 and 4.
      panels:
        - {type: grid, rows: ['##_', '###', '_##'], caption: '1'}
        - {type: grid, rows: ['###__', '###__', '#####', '__###', '__###'], caption: '2'}
        - {type: grid, rows: ['####___', '####___', '####___', '#######', '___####', '___####', '___####'], caption: '3'}
    steps:
      - text: The clue is about growth, so find what is new. Each design is two big squares that share a corner cell, and each big square gains an L-shaped layer.
        figure:
          type: grid
          altText: Design 3, with its shared cell in black. Each of its two 4 by 4 squares has a new L-shaped layer of 7 cells.
          cell: 24
          rows: ['yyyy___', 'y###___', 'y###___', 'y##k##y', '___###y', '___###y', '___yyyy']
          legend: *tiles
      - text: Each layer has $46 \div 2 = 23$ cells. How long is the side of a big square, with that layer on?
        checkpoint:
          options:
            - {text: '11', feedback: That is the side before the layer is added. The corner of the L makes it 1 longer.}
            - {text: '12', correct: true, feedback: 'The layer is $11 + 11 + 1 = 23$ cells around an 11 by 11 square.'}
            - {text: '23', feedback: 'The layer runs along two sides of the square, not one.'}
      - text: Two 12 by 12 squares have $2 \times 144 = 288$ cells, but that counts the shared cell twice.
      - text: The design has $288 - 1 = 287$ cells.
