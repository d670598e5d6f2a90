body: |
  To find a number in a huge table, jump to a **landmark** near it and count from there. In this table, each row ends with a multiple of 6. Row 4 ends with 24, so 27 is the third number in row 5.

  ### Why row ends are landmarks

  The last number written in a row tells how many numbers have been written so far. So it is the total of the row lengths, and you can work it out without filling in anything. Then draw only the rows you need.

  ### Rows that repeat

  When rows of 6 all run the same way, a step down adds 6. So numbers in one column differ by a multiple of 6.

  If the layout repeats every two rows or two pages, treat those as one block. Divide by its size, and the remainder gives the spot.

  Rows that go back and forth mirror each other at the turn. If the turn is from 6 to 7, then 5 lines up with 8, and 4 with 9.

  ### Rows that grow

  - Rows of 1, 2, 3, 4, … numbers end at the **triangular numbers** 1, 3, 6, 10, … Row 9 ends at $9 \times 10 \div 2 = 45$.
  - Rows or layers of 1, 3, 5, 7, … numbers end at the **square numbers**. Row 9 ends at $9 \times 9 = 81$.

  ### Spirals

  An outward spiral fills bigger and bigger squares, so its laps end at 9, 25, 49, … An inward spiral leaves smaller squares empty. On a 7 by 7 board, its first lap ends at $49 - 25 = 24$.

  Each side of a lap is 2 squares longer than the side just inside it. So the difference between neighbors in two laps changes by 2 at each corner, and by 8 in a full lap.
figure:
  type: grid
  altText: The numbers 1 to 27 in rows of six. The row ends 6, 12, 18 and 24 are shaded. The number 27 is third in row 5.
  cells:
    - [1, 2, 3, 4, 5, {text: 6, fill: shade}]
    - [7, 8, 9, 10, 11, {text: 12, fill: shade}]
    - [., ., ., ., ., {text: 18, fill: shade}]
    - [., ., ., ., ., {text: 24, fill: shade}]
    - [25, 26, {text: 27, fill: yellow}, ., ., .]
  left: [Row 1, Row 2, Row 3, Row 4, Row 5]
widget:
  type: hundredChart
  count: 40
  columns: 5
  selected: 31
  show: position
  adjustable: [columns]
  challenge:
    prompt: Change the number of columns until 31 is in the same column as 4.
    success: The gap $31 - 4 = 27$ must be made of whole rows. Three rows of 9 fill it exactly.
    column: 4
recognitionCues:
  - The counting numbers fill rows, a triangle or a spiral, and only the start is drawn.
  - You need the row, the column or a neighbor of a large number.
  - A piece of a chart is shown, and the row length is unknown.
commonMistakes:
  - Stopping one row early. Four full rows and 3 more numbers reach into row 5.
  - Forgetting that every second row runs backward in a back-and-forth table.
  - Adding the same amount for every step down when the rows are growing.
examples:
  - gradeBand: 3-5
    stem: The plots in a long garden are numbered back and forth, as shown on this map. Which plot is directly below plot 75?
    figure:
      type: grid
      altText: Row 1 has 1 to 6 from left to right. Row 2 has 7 to 12 from right to left. Row 3 has 13 to 18 from left to right, and row 4 starts with 19 on the right.
      cell: 40
      cells:
        - [1, 2, 3, 4, 5, 6]
        - [12, 11, 10, 9, 8, 7]
        - [13, 14, 15, 16, 17, 18]
        - [., ., ., …, 20, 19]
    steps:
      - text: Each row holds 6 plots, so the numbers turn after 6, 12, 18, and each later multiple of 6. Those are the landmarks.
      - text: Which number finishes the row that holds 75?
        checkpoint:
          options:
            - {text: '72', feedback: 'That finishes the row before. Plot 75 comes after it.'}
            - {text: '76', feedback: 'The rows finish on multiples of 6, not on numbers that end in 6.'}
            - {text: '78', correct: true, feedback: 'It is $13 \times 6 = 78$, the end of row 13.'}
      - text: Draw only that turn. Row 13 runs to the right, like rows 1 and 3. Then 79 sits under 78, and the numbers run back.
        figure:
          type: grid
          altText: A row of 73 to 78 from left to right. Under 78 is 79, then 80 and 81 run left, toward the square under 75.
          cell: 40
          cells:
            - [73, 74, {text: 75, fill: yellow}, 76, 77, {text: 78, fill: shade}]
            - [., ., '?', 81, 80, 79]
      - text: Plot 75 is 3 to the left of 78. The plot below it is 3 to the left of 79, so it is $79 + 3 = 82$.
  - gradeBand: 3-5
    stem: The bricks of a tall wall are numbered from the top, as shown. Each brick rests on two others. Which two bricks hold up brick 50?
    figure:
      type: pyramid
      altText: The top four rows of a wall. They hold 1, then 2 and 3, then 4 to 6, then 7 to 10.
      rows: [[1], [2, 3], [4, 5, 6], [7, 8, 9, 10]]
    steps:
      - text: Each row is one brick longer, so the row ends make good landmarks. They go 1, 3, 6, 10, 15, 21, 28, 36, 45, 55.
        figure:
          type: pyramid
          altText: The same wall with the row ends 1, 3, 6 and 10 highlighted.
          rows: [[{text: 1, fill: yellow}], [2, {text: 3, fill: yellow}], [4, 5, {text: 6, fill: yellow}], [7, 8, 9, {text: 10, fill: yellow}]]
      - text: Row 9 ends with 45. Where is brick 50?
        checkpoint:
          options:
            - {text: 5th in row 9, feedback: Row 9 is full at 45. Brick 46 starts a new row.}
            - {text: 5th in row 10, correct: true, feedback: 'Row 10 begins 46, 47, 48, 49, 50.'}
            - {text: 6th in row 10, feedback: 'Brick 45 belongs to row 9, so start counting at 46.'}
      - text: Look at a small case. Brick 5 is 2nd in its row, and it rests on the 2nd and 3rd bricks of the next row. So brick 50 rests on the 5th and 6th bricks of row 11.
      - text: Row 10 ends with 55. The two bricks are $55 + 5 = 60$ and $55 + 6 = 61$.
  - gradeBand: 6-8
    stem: The seats of an outdoor theater are numbered as shown on this plan. Each row has one more seat at each end than the row before. Which seat is directly above seat 200 on the plan?
    figure:
      type: grid
      altText: Centered rows of seats. They hold 1, then 2 to 4, then 5 to 9, then 10 to 16.
      cells:
        - [_, _, _, 1, _, _, _]
        - [_, _, 2, 3, 4, _, _]
        - [_, 5, 6, 7, 8, 9, _]
        - [10, 11, 12, 13, 14, 15, 16]
    steps:
      - text: The rows hold 1, 3, 5, … seats, so row $n$ ends with $n^2$. The last square number before 200 is $14^2 = 196$, so seat 200 is 4th in row 15.
      - text: Which seat of row 14 is above the 4th seat of row 15?
        checkpoint:
          options:
            - {text: The 3rd, correct: true, feedback: Row 14 starts one column farther to the right.}
            - {text: The 4th, feedback: 'The rows do not start in the same column. Seat 13 is 4th in its row, but 7 is 3rd.'}
            - {text: The 5th, feedback: 'That shift is for going down to a longer row. The row above is shorter.'}
      - text: Row 14 starts right after $13^2 = 169$. Draw just the left ends of the two rows.
        figure:
          type: grid
          altText: Row 14 begins 170, 171 and an unknown seat. Row 15 begins one column farther left with 197, 198, 199 and 200.
          cell: 54
          cells:
            - [_, 170, 171, '?']
            - [197, 198, 199, {text: 200, fill: shade}]
          left: [Row 14, Row 15]
      - text: The seat above 200 is $169 + 3 = 172$.
  - gradeBand: 6-8
    stem: A robot mower numbers the squares of a lawn as it spirals outward, as shown. Which number will be directly below 114?
    figure:
      type: grid
      altText: A spiral of 1 to 25. It starts in the center, goes right to 2 and up to 3, and winds counterclockwise. The bottom row reads 21 to 25.
      cell: 40
      cells:
        - [17, 16, 15, 14, 13]
        - [18, 5, 4, 3, 12]
        - [19, 6, 1, 2, 11]
        - [20, 7, 8, 9, 10]
        - [21, 22, 23, 24, 25]
      walls: &spiralWalls [[[2, 3], [2, 2], [3, 2], [3, 4], [1, 4], [1, 1], [4, 1], [4, 5], [0, 5], [0, 0], [5, 0], [5, 5]]]
    steps:
      - text: Each lap completes a square with an odd side. So 1, 9, 25, 49, … run diagonally down to the right, each at the end of a bottom side.
        figure:
          type: grid
          altText: The same spiral with 1, 9 and 25 highlighted along a diagonal.
          cell: 40
          cells:
            - [17, 16, 15, 14, 13]
            - [18, 5, 4, 3, 12]
            - [19, 6, {text: 1, fill: yellow}, 2, 11]
            - [20, 7, 8, {text: 9, fill: yellow}, 10]
            - [21, 22, 23, 24, {text: 25, fill: yellow}]
          walls: *spiralWalls
      - text: The nearest landmark is $11^2 = 121$, which ends a bottom side of 11 squares. So 114 is on that side, 7 to the left of 121.
      - text: The next lap ends at $13^2 = 169$, one row lower. How far left of 169 is the square below 114?
        checkpoint:
          options:
            - {text: 6 squares, feedback: 'The landmarks move to the right, away from this column, so the distance grows.'}
            - {text: 7 squares, feedback: '169 is not directly below 121. Compare 9 and 25.'}
            - {text: 8 squares, correct: true, feedback: Each landmark is one column farther right than the last.}
      - text: The number directly below 114 is $169 - 8 = 161$.
