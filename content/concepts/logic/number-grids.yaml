body: |
  In a number puzzle, look at the squares that two lines **share**. This row and column have the same sum, and the middle square adds the same amount to both. So the other numbers must match: $4 + 9 = 6 + 7$.

  ### Start where there is little choice

  A full line shows the sum. A line with **one gap** can then be finished, which helps each line that crosses it.

  Next, try very small or large totals. With different numbers from 1 to 9, three that make 7 must be 1, 2 and 4. If few numbers may sit beside 9, try it in a corner, which has the fewest neighbors.

  If lines show products, a number must divide both its row's product and its column's.

  ### Why adding whole lines works

  The **grand total** is the same however you group the numbers. In a **magic square**, every row, column and long diagonal has the same sum. The numbers 1 to 9 total 45, so each of their three rows makes $45 \div 3 = 15$.

  When lines cross, adding them **counts shared squares twice**. Put 1 to 5 in a cross with both lines making 10. The lines total 20 and the numbers only 15, so the middle is $20 - 15 = 5$.

  Subtracting one line from another makes shared squares cancel. With products, multiply and divide the lines instead.

  ### Number walls

  Each brick is the sum of the two below it, so inner bricks are used more often. A bottom row of 2, 5, 3 gives a top of $2 + 5 + 5 + 3 = 15$. With four bottom bricks, the top uses each end brick once and each inner brick three times.
figure:
  type: grid
  altText: A cross of five squares. The row holds 4, a star and 9. The column holds 6, the same star and 7.
  cell: 54
  rows: ['_6_', '4s9', '_7_']
  legend: {s: {shape: star, shapeFill: yellow, fill: cream}}
  right: ['', 13 + star, '']
  bottom: ['', 13 + star, '']
widget:
  type: numberGrid
  layout: triangle
  numbers: [1, 2, 3, 4, 5, 6]
  challenge:
    prompt: Make every side add up to 12. Which numbers should be counted twice?
    success: The sides total 36, but the numbers total only 21. The extra 15 is the corners, 4, 5 and 6, counted again.
    sum: 12
recognitionCues:
  - Rows, columns, sides or rings must have equal sums or products.
  - Each number is used once, or once in every row and column.
  - Each brick is made from the two below it.
  - The problem asks for one square or one total, and most squares are empty.
commonMistakes:
  - Adding crossing lines and forgetting that a shared square was counted twice.
  - Trying to fill every square when a total is all you need.
  - Using a number twice to make a sum work.
beginnerBody: |
  Both lines must add up to the same total.

  Start with the **full line**.

  $$5 + 1 + 3 = 9$$

  Now find a line with **one gap**. The 3 is in this line too. It has $3 + 2 = 5$ so far. It needs **4** more to make 9.
beginnerFigure:
  type: grid
  altText: A row holds 5, 1 and 3. A line goes down from the 3, with 2 and a question mark. Both lines make 9.
  cell: 54
  rows: ['51c', '__2', '__?']
  legend: {c: {text: 3, fill: shade}}
  left: ['9 →', '', '']
  top: ['', '', '9 ↓']
beginnerWidget:
  type: numberGrid
  layout: cross
  numbers: [2, 4, 1, 5, 3]
  fixed: [1]
  challenge:
    prompt: Make both lines add up to 8.
    success: The 1 is in both lines. So each line needs 7 more, like $2 + 5$ or $3 + 4$.
    sum: 8
beginnerRecognitionCues:
  - Some boxes or bricks have no number.
  - Each line must add up to a total.
beginnerCommonMistakes:
  - Do not guess. Find a line with just one gap.
  - A box can be in two lines. It must work in both.
examples:
  - gradeBand: 1-2
    stem: Two bricks side by side add up to the brick on top of them. What number goes on the **?** brick?
    figure:
      type: pyramid
      altText: A wall with 12 on top. The middle row has 5 and a blank. The bottom row has 2, a blank and a question mark.
      rows: [[12], [5, ''], [2, '', '?']]
    steps:
      - text: Look for a sum with just one gap. The 5 sits on 2 and a blank. That blank is 3, because $2 + 3 = 5$.
        figure:
          type: pyramid
          altText: The middle brick of the bottom row is now 3.
          rows: [[12], [5, ''], [2, {text: 3, fill: shade}, '?']]
      - text: The 12 sits on 5 and a blank. What goes in that blank?
        checkpoint:
          options:
            - {text: '6', feedback: 'That makes $5 + 6 = 11$. You need 12.'}
            - {text: '7', correct: true, feedback: $5 + 7 = 12$.}
            - {text: '17', feedback: 'The 12 is the total, so do not add 5 to it. 5 and what make 12?'}
      - text: Now the 7 sits on 3 and the last brick. $3 + 4 = 7$, so the number is **4**.
        figure:
          type: pyramid
          altText: The full wall has 2, 3 and 4 at the bottom, 5 and 7 in the middle, and 12 on top.
          rows: [[12], [5, 7], [2, 3, {text: 4, fill: yellow}]]
  - gradeBand: 1-2
    stem: Bo has cards 1, 2, 4 and 6. He puts three of them in the boxes. The line across adds up to 5. The line down adds up to 10. Which card goes in the **?** box?
    figure:
      type: grid
      altText: Two boxes across make 5, and two boxes down make 10. The corner box is in both lines and has a question mark.
      cell: 54
      rows: ['.?', '_.']
      left: &acrossTotal ['5 →', '']
      top: &downTotal ['', '10 ↓']
    steps:
      - text: Start with the small total. Only two of the cards make 5. They are 1 and 4.
      - text: Which two cards make 10?
        checkpoint:
          options:
            - {text: 4 and 6, correct: true, feedback: $4 + 6 = 10$.}
            - {text: 2 and 6, feedback: That makes $2 + 6 = 8$. You need 10.}
            - {text: 1 and 9, feedback: 'They make 10, but Bo has no 9.'}
      - text: The **?** box is in both lines. So its card must be in both sums. That card is **4**.
        figure:
          type: grid
          altText: The line across holds 1 and 4. The line down holds the same 4 and a 6.
          cell: 54
          cells: [[1, {text: 4, fill: yellow}], [_, 6]]
          left: *acrossTotal
          top: *downTotal
  - gradeBand: 3-5
    stem: Every row and every column of this grid holds 1, 2, 3 and 4. The small number in each outlined pair is the sum of its two squares. What number goes at the question mark?
    figure:
      type: grid
      altText: An empty 4 by 4 grid. The first two squares of the top row add to 3. The top two squares of the third column add to 6, and the lower one has a question mark. The top two squares of the last column add to 4.
      cell: 52
      cells: [[{note: 3}, ., {note: 6}, {note: 4}], [., ., '?', .], &emptyRow [., ., ., .], *emptyRow]
      regions: &pairs ['AABC', '..BC', '....', '....']
    steps:
      - text: Small sums can be made in few ways. The sum 3 must be 1 and 2, in some order. That leaves 3 and 4 for the rest of the top row.
      - text: The top right corner is in a pair with sum 4. What number is in that corner?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: 'A 1 goes below it, and $3 + 1 = 4$.'}
            - {text: '4', feedback: 'That uses up the whole sum. The square below needs at least 1.'}
      - text: Only the 4 is left for the third square of the top row.
        figure:
          type: grid
          altText: The top row ends with 4 and 3. A 1 is below the 3, and the question mark is below the 4.
          cell: 52
          cells: [[{note: 3}, ., {note: 6, text: 4, color: orange}, {note: 4, text: 3, color: orange}], [., ., '?', {text: 1, color: orange}], *emptyRow, *emptyRow]
          regions: *pairs
      - text: Its pair has sum 6, so the question mark is $6 - 4 = 2$.
  - gradeBand: 3-5
    stem: Tess paints the numbers 1 to 7 on this horseshoe, one in each square. Each of its three straight lines adds up to 11. What number goes at the question mark?
    figure:
      type: grid
      altText: Seven squares form a U, with three in each side and three along the bottom. A question mark is in the middle of the bottom.
      cell: 54
      rows: ['._.', '._.', '.?.']
    steps:
      - text: No line can be finished yet, so use totals. The numbers 1 to 7 add up to 28. The three lines make $3 \times 11 = 33$.
      - text: The lines have $33 - 28 = 5$ extra. What is that 5?
        checkpoint:
          options:
            - {text: The question mark, feedback: 'That square is in just one line, so it adds nothing extra.'}
            - {text: One bottom corner, feedback: Both bottom corners were counted twice.}
            - {text: The two bottom corners together, correct: true, feedback: 'Each is in two lines, so each was counted one extra time.'}
      - text: The bottom line is those two corners and the question mark. So the number is $11 - 5 = 6$. Here is one way to fill in the rest.
        figure:
          type: grid
          altText: The left side holds 7, 3 and 1. The bottom holds 1, 6 and 4. The right side holds 5, 2 and 4. The corners are shaded.
          cell: 54
          cells: [[7, _, 5], [3, _, 2], [{text: 1, fill: shade}, {text: 6, fill: yellow}, {text: 4, fill: shade}]]
  - gradeBand: 6-8
    stem: In this magic square, every row, column and long diagonal has the same sum. Only three numbers can still be read. What is that sum?
    figure:
      type: grid
      altText: A 3 by 3 grid. The top row starts with 12 and 4. The middle row ends with 10.
      cell: 54
      cells: [[12, 4, .], [., ., 10], [., ., .]]
    steps:
      - text: No line is full, so compare lines that cross. The top row and right column share their corner. What number goes at the question mark?
        figure:
          type: grid
          altText: The top right corner is shaded, and the bottom right corner has a question mark.
          cell: 54
          cells: [[12, 4, '#'], [., ., 10], [., ., '?']]
        checkpoint:
          options:
            - {text: '6', correct: true, feedback: 'The shared corner cancels, and $12 + 4 = 10 + 6$.'}
            - {text: '16', feedback: 'The two lower squares make 16 together, and one of them is 10.'}
            - {text: It depends on the corner, feedback: 'The corner adds the same amount to both lines, so it cancels.'}
      - text: Call the line sum $S$ and the center $c$. The four lines through the center add to $4S$. They cover the whole grid, which is $3S$, and use the center 3 extra times. So $S = 3c$.
        figure:
          type: graph
          altText: The nine places of the square, with four lines through the center c. The diagonal through 12, c and 6 is highlighted.
          outline: square
          nodes:
            a: {at: [0, 2], text: 12}
            b: {at: [1, 2], text: 4}
            c: {at: [2, 2]}
            d: {at: [0, 1]}
            e: {at: [1, 1], text: c, fill: yellow}
            f: {at: [2, 1], text: 10}
            g: {at: [0, 0]}
            h: {at: [1, 0]}
            i: {at: [2, 0], text: 6}
          edges: [{from: a, to: i, highlight: true}, [b, h], [c, g], [d, f]]
      - text: The diagonal gives $12 + c + 6 = 3c$, so $c = 9$.
      - text: The sum is $3 \times 9 = 27$, and every other square follows from it.
        figure:
          type: grid
          altText: The full square has rows 12, 4, 11, then 8, 9, 10, then 7, 14, 6. Each row makes 27.
          cell: 54
          cells: [[12, 4, 11], [8, {text: 9, fill: yellow}, 10], [7, 14, 6]]
          right: [27, 27, 27]
  - gradeBand: 6-8
    stem: In this wall, each brick is the **product** of the two below it. The four bottom bricks hold whole numbers greater than 1. What is their sum?
    figure:
      type: pyramid
      altText: A wall of four rows with 7560 on top and a, b, c and d at the bottom.
      rows: [[7560], ['', ''], ['', '', ''], [a, b, c, d]]
    steps:
      - text: Guessing downward has too many branches. Work upward instead, and track how often each bottom brick is used.
        figure:
          type: pyramid
          altText: Above a, b, c and d are ab, bc and cd. Above those are a b squared c, and b c squared d.
          rows: [[7560], [ab²c, bc²d], [ab, bc, cd], [a, b, c, d]]
      - text: Which product is on the top brick?
        checkpoint:
          options:
            - {text: $abcd$, feedback: 'An inner brick holds up two bricks, so it is used more than once.'}
            - {text: $ab^2c^2d$, feedback: 'The left brick brings $b^2$, and the right brick brings one more $b$.'}
            - {text: $ab^3c^3d$, correct: true, feedback: 'The counts are 1, 3, 3 and 1, just as in an adding wall.'}
      - text: 'Factor the top: $7560 = 2^3 \times 3^3 \times 5 \times 7$. Only 2 and 3 appear three times, so they are the inner bricks. That leaves 5 and 7 for the ends.'
        figure:
          type: pyramid
          altText: One possible wall has 5, 2, 3 and 7 at the bottom, then 10, 6 and 21, then 60 and 126, and 7560 on top.
          rows: [[7560], [60, 126], [10, 6, 21], [5, {text: 2, fill: yellow}, {text: 3, fill: yellow}, 7]]
      - text: Either pair could be swapped, but the sum is always $5 + 2 + 3 + 7 = 17$.
