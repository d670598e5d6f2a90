body: |
  When two separate things happen by chance, give one the rows of a table and the other the columns. Each **cell** is one outcome. Spinners numbered 1 to 3 and 1 to 4 make 12 cells, and 3 cells have a sum of 5, so that sum has probability $\frac{3}{12} = \frac{1}{4}$.

  ### Why cells are fair and sums are not

  Every row is equally likely. Whichever row comes up, every column is equally likely too. So all the cells have the same chance.

  The sums do not: 5 fills three cells, and 2 fills only one. Spinning 2 then 3 is a different cell from 3 then 2.

  ### Give every face its own row

  A spinner marked 1, 1, 2 needs three rows, with two of them for 1. If a part is twice as big as the others, give it two rows as well.

  ### Look for the shape

  You seldom need to fill in every cell. Go row by row, and find where the winners start and stop. With two ordinary dice:

  - Equal sums lie along a **diagonal**, and so do ties.
  - "Mine beats yours" fills a **triangle** of 15 cells.
  - "Mine is below 3 and yours is below 5" fills a **rectangle** of $2 \times 4 = 8$ cells.

  ### Rebuild a hidden table

  Turn a given probability into a number of cells. With two dice, $\frac{1}{4}$ means 9 of the 36 cells. Then ask which faces could fill exactly that many. The smallest sum is a good start, because it needs the smallest number on each die.
figure:
  type: table
  altText: A table of sums with rows 1 to 3 and columns 1 to 4. The three cells with a sum of 5 are highlighted along a diagonal.
  header: both
  rows:
    - [+, 1, 2, 3, 4]
    - [1, 2, 3, 4, &five {text: 5, fill: yellow}]
    - [2, 3, 4, *five, 6]
    - [3, 4, *five, 6, 7]
widget:
  type: outcomeTable
  operation: difference
  target: 4
  simulation: true
  challenge:
    prompt: Roll two dice and subtract the smaller number from the larger. Find the most likely difference, then add some tries to test it.
    success: A difference of 1 fills two long diagonals, or 10 of the 36 cells. A difference of 0 fills only one.
    target: 1
    simulated: true
recognitionCues:
  - There are two dice, two spinners or two separate picks.
  - The two results are added, multiplied or compared.
  - You know the chances of some sums and must find the faces.
commonMistakes:
  - Treating the possible sums as equally likely.
  - Counting 2 then 5 and 5 then 2 as one outcome, or counting a double twice.
  - Giving only one row to a number that is on several faces.
  - Counting a cell twice because it works for two reasons.
examples:
  - gradeBand: 3-5
    stem: Lio takes one earring from each box without looking. What is the probability that the two have the same shape?
    figure:
      type: scene
      altText: The first box holds two stars and a heart. The second holds a star, two hearts and a circle.
      rows:
        - - {group: [2 yellow star, red heart], in: box, columns: 2, caption: First box}
          - {group: [yellow star, 2 red heart, blue circle], in: box, columns: 2, caption: Second box}
    steps:
      - text: There are two picks, so make a table. The first box gets the rows. How many rows does it need?
        checkpoint:
          options:
            - {text: '2', feedback: 'It has two shapes, but a star is more likely than a heart. Rows must be equally likely.'}
            - {text: '3', correct: true, feedback: 'Each earring gets a row, even when two look alike.'}
      - text: The second box gets 4 columns, so there are $3 \times 4 = 12$ equally likely cells. Shade those where the shapes match.
        figure:
          type: table
          altText: A table with rows star, star, heart and columns star, heart, heart, circle. Two star cells and two heart cells are shaded.
          header: both
          rows:
            - ['', &star {shape: star, fill: yellow}, &heart {shape: heart, fill: red}, *heart, {shape: circle, fill: blue}]
            - [*star, &match {fill: hatch}, '', '', '']
            - [*star, *match, '', '', '']
            - [*heart, '', *match, *match, '']
      - text: Stars match in 2 cells and hearts match in 2 more. The probability is $\frac{4}{12} = \frac{1}{3}$.
  - gradeBand: 6-8
    stem: Odile has a 4-inch straw. She rolls two fair dice and cuts two more straws, with the lengths in inches that the dice show. What is the probability that the three straws can form a triangle?
    steps:
      - text: Two rolls make a table of 36 cells. A triangle needs its two shorter sides to add up to **more** than the longest, so cross out the cells where they do not.
      - text: The new straws are too short when their sum is 4 or less. That crosses out a corner of $3 + 2 + 1 = 6$ cells.
        figure:
          type: grid
          altText: A 6 by 6 table of rolls. The six cells with a sum of at most 4 are crossed out.
          rows: ['xxx...', 'xx....', 'x.....', '......', '......', '......']
          legend: &crossLegend {x: {text: ×}}
          top: &dieFaces [1, 2, 3, 4, 5, 6]
          left: *dieFaces
      - text: One new straw is too long when it beats the other by 4 or more, as 6 beats 2. How many cells does that cross out?
        checkpoint:
          options:
            - {text: '3', feedback: 'There are three such pairs of lengths, but either die can show the larger one.'}
            - {text: '4', feedback: Those cells differ by exactly 4. A 6 with a 1 fails too.}
            - {text: '6', correct: true, feedback: 'The pairs 5 and 1, 6 and 1, and 6 and 2 fill two cells each.'}
      - text: That leaves $36 - 6 - 6 = 24$ cells. The probability is $\frac{24}{36} = \frac{2}{3}$.
        figure:
          type: grid
          altText: Three corners of the table are crossed out. The other 24 cells are shaded.
          rows: ['xxx#xx', 'xx###x', 'x#####', '######', 'x#####', 'xx####']
          legend: *crossLegend
          top: *dieFaces
          left: *dieFaces
  - gradeBand: 6-8
    stem: Two fair dice have a sun or a moon on every face, and each die has some of both. When they are rolled, the probability of two suns is $\frac{1}{3}$. What is the probability of two moons?
    steps:
      - text: Turn the probability into cells. Two suns fill $\frac{1}{3} \times 36 = 12$ cells of the table. List each die's suns first, and those cells form a rectangle.
      - text: How many suns do the two dice have?
        checkpoint:
          options:
            - {text: 3 and 4, correct: true, feedback: 'The rectangle has $3 \times 4 = 12$ cells, and both dice have room for moons.'}
            - {text: 2 and 2, feedback: 'Each die would show a sun a third of the time, but two suns would fill only 4 cells.'}
            - {text: 2 and 6, feedback: 'That fills 12 cells, but a die with 6 suns has no moon.'}
      - text: So the dice have 3 moons and 2 moons. They make a rectangle of $3 \times 2 = 6$ cells in the opposite corner.
        figure:
          type: grid
          altText: A table with three sun rows and four sun columns. Two suns fill a 3 by 4 rectangle, and two moons fill a 3 by 2 rectangle.
          rows: ['ssss..', 'ssss..', 'ssss..', '....mm', '....mm', '....mm']
          regions: ['ssss..', 'ssss..', 'ssss..', '....mm', '....mm', '....mm']
          legend: {s: {object: sun, fill: cream}, m: {object: crescent-moon, fill: shade}}
          top: [S, S, S, S, M, M]
          left: [S, S, S, M, M, M]
      - text: The probability of two moons is $\frac{6}{36} = \frac{1}{6}$.
