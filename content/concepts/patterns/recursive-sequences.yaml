body: |
  A hard count can often be built from easier ones. A frog hops forward 1 or 2 stones at a time, and each stone here shows the number of ways to reach it. The last stone can be reached only from the two before it, so it has $3 + 5 = 8$ ways.

  ### Why the last move is enough

  Every route has exactly one last move. Sorting routes by that move misses none and counts none twice. Remove the move, and what is left is a smaller problem that you have already solved.

  So count the smallest cases by hand, then build up. A rule that uses earlier answers is called **recursive**.

  ### Forward and backward

  In 2, 5, 7, 12, 19, each number is the sum of the two before it. Subtracting runs the rule backward: $19 - 12 = 7$.

  If each number is the sum of **all** those before it, as in 3, 3, 6, 12, 24, the total doubles at every step. Halve it to go back.

  ### Keep only the counts

  When a row or a crowd gets too big to draw, track how many it has of each kind. Say each bud becomes a flower, and each flower stays and grows 2 buds. Then 2 buds and 3 flowers become 6 buds and 5 flowers.

  If every piece splits in two, the count doubles each round.

  ### Reaching a faraway number

  Write out the first few numbers, and compare their factors. Several steps together may always do the same thing. In 1, 2, 6, 12, 36, every two steps multiply by 6.

  Try an easier start, too. The rule “double the total so far” gives 1, 2, 6, 18. Starting from 5 makes every number 5 times as large.
figure:
  type: geometry
  altText: A frog on a starting stone, then stones showing 1, 2, 3, 5 and 8 ways. Arrows lead to the 8 from the 3 and from the 5.
  shapes:
    - {circle: [0, 0], r: 0.75, fill: light}
    - {object: frog, at: [0, 0], size: 1.1}
    - {circle: [2, 0], r: 0.75, fill: light, label: 1}
    - {circle: [4, 0], r: 0.75, fill: light, label: 2}
    - {circle: [6, 0], r: 0.75, fill: cream, label: 3}
    - {circle: [8, 0], r: 0.75, fill: cream, label: 5}
    - {circle: [10, 0], r: 0.75, fill: yellow, label: 8}
    - {arc: [8, -0.45], r: 2.35, from: 35, to: 145, arrow: start, color: orange}
    - {arc: [9, -0.4], r: 1.05, from: 207, to: 333, arrow: true, color: orange}
    - {text: hop 2, at: [8, 1.9], side: n, color: orange}
    - {text: hop 1, at: [9, -1.45], side: s, color: orange}
widget:
  type: latticePaths
  columns: 4
  rows: 2
  challenge:
    prompt: Here the last move comes from the left or from below, so each corner adds those two counts. Close one corner so that 6 routes reach the finish.
    success: The later counts were rebuilt from the earlier ones, ending with $4 + 2 = 6$. You never had to list a route.
    paths: 6
    blockedCount: 1
recognitionCues:
  - Each number, row or day is made from the ones before it.
  - You must count the ways to reach a total using a few kinds of moves.
  - Taking off the last piece leaves a smaller copy of the same problem.
commonMistakes:
  - Adding the last two counts out of habit. The allowed moves decide which counts to add.
  - Miscounting a small case. Every later number inherits the mistake.
  - Going one step too far. Write each number's position beside it.
examples:
  - gradeBand: 3-5
    stem: Leo's toy train has short cars 1 inch long and long cars 3 inches long. He has plenty of each. How many different lines of cars, from front to back, are exactly 8 inches long?
    figure:
      type: barModel
      altText: One line of cars that is 8 inches long. Its cars are 3, 1, 3 and 1 inches long.
      bars:
        - parts: [&longCar {size: 3, text: 3, fill: shade}, &shortCar {text: 1, fill: yellow}, *longCar, *shortCar]
          braces: [{text: 8 inches}]
    steps:
      - text: Listing them all is risky, so start small. Lengths 1 and 2 have one line each. Length 3 has two lines, because it can be three short cars or one long car.
      - text: Every line ends with a short car or a long car. Take that car off an 8-inch line. How long is the rest?
        checkpoint:
          options:
            - {text: 7 or 6 inches, feedback: 'No car is 2 inches long, so 6 inches cannot be left.'}
            - {text: 7 or 5 inches, correct: true, feedback: So the count for 8 is the count for 7 plus the count for 5.}
      - text: Every length works that way. Add the counts for 1 inch shorter and 3 inches shorter. Length 4 has $2 + 1 = 3$ lines, length 5 has $3 + 1 = 4$, and so on.
        figure:
          type: table
          altText: Lengths 1 to 7 have 1, 1, 2, 3, 4, 6 and 9 lines. The counts for 5 and 7 are highlighted.
          header: column
          rows:
            - [Inches, 1, 2, 3, 4, 5, 6, 7]
            - [Lines, 1, 1, 2, 3, {text: 4, fill: yellow}, 6, {text: 9, fill: yellow}]
      - text: There are $9 + 4 = 13$ lines that are 8 inches long.
  - gradeBand: 3-5
    stem: Six baskets stand in a row. From the third on, each holds as many plums as the two before it together. The first holds 4 plums and the last holds 47. How many are in the second?
    figure:
      type: grid
      altText: Six boxes. The first shows 4, the second a question mark, and the last 47.
      cells: [[4, '?', ., ., ., 47]]
    steps:
      - text: The rule needs two neighbors to get going, so try 1 plum in the second basket. That gives 4, 1, 5, 6, 11, 17. The last basket is 30 short.
      - text: Put one more plum in the second basket. How many more does the last one get?
        checkpoint:
          options:
            - {text: '1', feedback: 'The extra plum is added again and again. Try the rule on 4, 2.'}
            - {text: '4', feedback: 'The extras do not grow by 1 each time. Each is the sum of the two extras before it.'}
            - {text: '5', correct: true, feedback: 'The extras follow the same rule as the plums: 0, 1, 1, 2, 3, 5.'}
      - text: Every extra plum in the second basket adds 5 to the last. To make up 30, you need $30 \div 5 = 6$ extra plums.
        figure:
          type: table
          altText: Trying 1 gives 4, 1, 5, 6, 11, 17. Trying 2 gives 4, 2, 6, 8, 14, 22. The extras are 0, 1, 1, 2, 3, 5.
          header: column
          rows:
            - [Try 1, 4, 1, 5, 6, 11, 17]
            - [Try 2, 4, 2, 6, 8, 14, 22]
            - [Extra, 0, 1, 1, 2, 3, {text: 5, fill: yellow}]
      - text: The second basket holds $1 + 6 = 7$ plums. The row is 4, 7, 11, 18, 29, 47.
  - gradeBand: 6-8
    stem: Tune 1 is the note A, and Tune 2 is AB. Each later tune is the previous tune followed by the one before that. So Tune 3 is ABA, and Tune 4 is ABAAB. How many times in Tune 8 is an A followed right away by another A?
    steps:
      - text: The tunes get long, so track only the count. Each AA lies inside the first part, inside the second part, or across the join between them.
        figure:
          type: grid
          altText: Tunes 3, 4 and 5, each outlined as two parts. They are AB and A, ABA and AB, and ABAAB and ABA. Only the join in Tune 4 makes AA.
          rows: ['ABA_____', 'ABaaB___', 'ABAABABA']
          legend: {a: {text: A, fill: yellow}}
          regions: ['PPQ.....', 'RRRSS...', 'TTTTTUUU']
          left: [Tune 3, Tune 4, Tune 5]
      - text: Every tune starts with A. Their endings take turns, with A for odd-numbered tunes and B for even-numbered ones. Which tunes get a new AA at the join?
        checkpoint:
          options:
            - {text: 'Tunes 4, 6, 8', correct: true, feedback: 'Their first part is an odd-numbered tune, which ends in A.'}
            - {text: 'Tunes 3, 5, 7', feedback: 'These end in A, but the join comes after their first part, which ends in B.'}
            - {text: All of them, feedback: 'Look at Tune 5. Its join is BA.'}
      - text: So add the two previous counts, and add 1 more for an even-numbered tune. Tune 6 has $1 + 1 + 1 = 3$, and Tune 7 has $3 + 1 = 4$.
        figure:
          type: table
          altText: Tunes 2 to 7 contain AA 0, 0, 1, 1, 3 and 4 times.
          header: column
          rows:
            - [Tune, 2, 3, 4, 5, 6, 7]
            - [AA, 0, 0, 1, 1, {text: 3, fill: yellow}, {text: 4, fill: yellow}]
      - text: In Tune 8 it happens $4 + 3 + 1 = 8$ times.
  - gradeBand: 6-8
    stem: A copier can multiply a picture's width by any whole number greater than 1. Noor enlarges a 1-cm stamp one or more times, until it is exactly 36 cm wide. How many different sequences of enlargements could she use?
    steps:
      - text: Sort the sequences by the width just before the last enlargement. That width can be any smaller factor, so each count is the sum of the counts for its smaller factors.
      - text: Width 1 has one way, doing nothing. Widths 2 and 3 have one each. Width 4 comes from 1 or 2, so it has $1 + 1 = 2$. Widths 6 and 9 follow in the same way.
        figure:
          type: table
          altText: Widths 1, 2, 3, 4, 6 and 9 have 1, 1, 1, 2, 3 and 2 ways. Width 12 is unknown.
          header: column
          rows:
            - [Width, 1, 2, 3, 4, 6, 9, 12]
            - [Ways, 1, 1, 1, 2, 3, 2, {text: '?', fill: yellow}]
      - text: How many ways reach a width of 12?
        checkpoint:
          options:
            - {text: '5', feedback: 'There are five smaller factors, but 4 and 6 can each be reached in several ways.'}
            - {text: '8', correct: true, feedback: 'The widths 1, 2, 3, 4 and 6 give $1 + 1 + 1 + 2 + 3 = 8$.'}
            - {text: '10', feedback: 'That includes width 9, and no whole number multiplies 9 to make 12.'}
      - text: Width 18 comes from 1, 2, 3, 6 or 9, so it also has $1 + 1 + 1 + 3 + 2 = 8$ ways.
      - text: Width 36 can come from any of these. The widths up to 9 give 10 ways, so Noor has $10 + 8 + 8 = 26$ sequences.
