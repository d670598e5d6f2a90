body: |
  To make one part of a total as large as possible, make the other parts **as small as the rules allow**. Build four towers of different heights from 13 blocks. The three short ones need at least $1 + 2 + 3 = 6$, so the tallest can have at most 7.

  ### Why an answer has two halves

  A **bound** is a limit that nobody can beat. Here it is 7, because a tower of 8 would need $6 + 8 = 14$ blocks. An **example** shows that the bound can be reached: 1, 2, 3 and 7.

  An example alone might be beaten. A bound alone might be out of reach. When the two meet, you are done.

  ### Push the right way

  To make the tallest tower as **short** as possible, spread the blocks as evenly as the rules allow. If the bound is not a whole number, round toward the side that works: "at most $6\frac{1}{2}$" means 6, and "at least $6\frac{1}{2}$" means 7.

  Sometimes raising a number helps in one way and hurts in another. Then try each of its values, and compare the best results.

  ### Where bounds come from

  - **A supply.** Count something that gets used up, such as seats, points or shared sides. With 14 wheels you can build at most 4 tricycles.
  - **Small groups.** Split the puzzle into pairs or rows. If each of 3 rows holds at most 2 coins, the board holds at most 6.
  - **Things that cannot share.** If no lamp can light two of 3 dark corners, you need at least 3 lamps.

  If no example reaches your bound, ask what runs out first. That may give a better bound.
figure:
  type: grid
  altText: Four towers of 1, 2, 3 and 7 blocks. The tallest is highlighted.
  cell: 27
  rows: ['______y', '______y', '______y', '______y', '____#_y', '__#_#_y', '#_#_#_y']
  legend: {y: yellow}
  bottom: [1, '', 2, '', 3, '', 7]
widget:
  type: ratioBar
  bars: [{label: Mia, extra: 17}, {label: Leo, extra: 2}]
  adjustable: [moved]
  challenge:
    prompt: Mia and Leo share 19 stickers. Give Leo as many as you can, but Mia must keep at least twice as many as Leo.
    success: Leo can have 6, with 13 for Mia. For him to have 7, they would need $7 + 14 = 21$ stickers, and there are only 19.
    second: 6
recognitionCues:
  - The problem asks for the "greatest possible," "least possible" or "at most."
  - A fixed total is shared out under a rule, such as "all different."
  - Many arrangements follow the rules, and you get to choose the best.
commonMistakes:
  - Stopping at a good example with no reason why it cannot be beaten.
  - Trusting a bound without building an example that reaches it.
  - Dropping a rule while pushing, such as "all different" or "none empty."
  - Rounding to the nearest whole number instead of the one that works.
examples:
  - gradeBand: 3-5
    stem: Four friends catch 32 fireflies in all, and no two catch the same number. Nell catches the most. What is the **least** number she could have caught?
    steps:
      - text: The total is fixed. To keep Nell's number low, what should the other three catch?
        checkpoint:
          options:
            - {text: As few as possible, feedback: 'With 1, 2 and 3 for them, Nell would have $32 - 6 = 26$. That is her greatest number.'}
            - {text: 8 each, feedback: 'That shares 32 evenly, but all four numbers must be different.'}
            - {text: As many as possible, correct: true, feedback: 'They should be just below Nell, like stairs.'}
      - text: Try 9 for Nell. The best the four can do is $9 + 8 + 7 + 6 = 30$, which is short of 32. So she needs at least 10.
        figure:
          type: grid
          altText: Rows of 9, 8, 7 and 6 squares. Nell's row is the longest.
          cell: 21
          rows: ['#########_', '########__', '#######___', '######____']
          left: [Nell, '', '', '']
          right: [9, 8, 7, 6]
      - text: 'Now show that 10 works. Add the 2 missing fireflies to the top two rows: $10 + 9 + 7 + 6 = 32$.'
        figure:
          type: grid
          altText: Rows of 10, 9, 7 and 6 squares. The two added squares are highlighted.
          cell: 21
          rows: ['#########y', '########y_', '#######___', '######____']
          legend: {y: yellow}
          left: [Nell, '', '', '']
          right: [10, 9, 7, 6]
      - text: Nine is too few and ten works, so the least number is **10**.
  - gradeBand: 3-5
    stem: A crocodile naps on any 3 empty squares that touch in a straight line, across or down. What is the least number of cactuses you must plant on this 4 by 4 beach so that it has nowhere to nap? Each cactus fills one square.
    figure:
      type: grid
      altText: A beach of 4 rows and 4 columns. A crocodile's napping place covers three squares of one row.
      rows: ['....', '.ncn', '....', '....']
      legend: {n: cream, c: {object: crocodile, fill: cream}}
      regions: ['....', '.AAA', '....', '....']
    steps:
      - text: First find a bound. Mark napping places that do not overlap, because one cactus can never spoil two of those.
        figure:
          type: grid
          altText: The first three squares of each row form a napping place. Another runs down the last column. One square is left over.
          rows: ['nnnb', '###b', 'nnnb', '###.']
          legend: {n: cream, b: blue}
          regions: &nappingPlaces ['AAAE', 'BBBE', 'CCCE', 'DDD.']
      - text: What do these 5 napping places prove?
        checkpoint:
          options:
            - {text: You need at least 5, correct: true, feedback: Each of them needs its own cactus.}
            - {text: Any 5 will do, feedback: The crocodile has other places too. Badly placed cactuses would leave one open.}
      - text: Now find an example. Plant along two slanted lines, with one cactus in each marked place. Each row and each column is left with at most 2 empty squares together.
        figure:
          type: grid
          altText: Five cactuses stand in row 1 column 2, row 2 columns 1 and 4, row 3 column 3, and row 4 column 2. Each outlined place has one.
          rows: ['.c..', 'c..c', '..c.', '.c..']
          legend: {c: cactus}
          regions: *nappingPlaces
      - text: Fewer than 5 cannot work, and these 5 do. The least number is **5**.
  - gradeBand: 6-8
    stem: Seven sled dogs eat 84 biscuits in all, and each eats a different whole number of them. The median is 14. What is the greatest number that the dog with the fewest could have eaten?
    steps:
      - text: Sort the amounts and call the least $x$. To leave as much as possible for $x$, make every other amount as small as the rules allow.
        figure:
          type: table
          header: none
          altText: Seven boxes in order. The first holds x and the middle one holds 14.
          rows: [[{text: x, fill: yellow}, '?', '?', {text: 14, fill: shade}, '?', '?', '?']]
      - text: What is the least possible total of the three amounts above the median?
        checkpoint:
          options:
            - {text: '42', feedback: 'That uses 14 three more times, but the amounts are all different.'}
            - {text: '45', feedback: 'That uses 15 three times. They must differ from each other too.'}
            - {text: '48', correct: true, feedback: '$15 + 16 + 17 = 48$.'}
      - text: That leaves at most $84 - 14 - 48 = 22$ for the lowest three. They are at least $x$, $x + 1$ and $x + 2$, so $3x + 3 \le 22$.
        figure:
          type: table
          header: none
          altText: The boxes hold x, x plus 1, x plus 2, 14, 15, 16 and 17.
          rows: [[{text: x, fill: yellow}, x+1, x+2, {text: 14, fill: shade}, 15, 16, 17]]
      - text: So $x \le 6\frac{1}{3}$, and a whole number can be at most 6.
      - text: The example $6 + 7 + 9 = 22$ reaches that bound. The greatest number is **6**.
        figure:
          type: table
          header: none
          altText: The boxes hold 6, 7, 9, 14, 15, 16 and 17.
          rows: [[{text: 6, fill: yellow}, 7, 9, {text: 14, fill: shade}, 15, 16, 17]]
  - gradeBand: 6-8
    stem: Thirty climbers each try four walls. The graph shows how many reach the top of each wall. Anyone who tops at least three walls earns a badge. What is the greatest possible number of badges?
    figure:
      type: barChart
      altText: 28 climbers top wall A, 26 top wall B, 9 top wall C and 7 top wall D.
      categories: [A, B, C, D]
      values: [28, 26, 9, 7]
      showValues: true
      x: {label: Wall}
      y: {max: 30, step: 10, label: Climbers}
    steps:
      - text: Start with the supply. There are $28 + 26 + 9 + 7 = 70$ finished climbs, and a badge uses 3, so there are at most 23 badges. But most of those climbs are on just two walls.
      - text: Walls A and B give a climber only two tops. What else does every badge need?
        checkpoint:
          options:
            - {text: Both C and D, feedback: 'A, B and just one more wall already make three.'}
            - {text: At least one of C and D, correct: true, feedback: The hard walls are the scarce supply.}
            - {text: Wall C, feedback: 'A, B and D earn a badge too.'}
      - text: Walls C and D were topped only $9 + 7 = 16$ times. That is a tighter bound, so 23 was out of reach.
      - text: Let 9 climbers top A, B and C, while 7 others top A, B and D. The other 14 climbers make the remaining climbs on A and B. So **16** badges are possible.
        figure:
          type: table
          altText: Nine climbers top A, B and C. Seven top A, B and D. Among the other 14, twelve top A and ten top B. The totals are 28, 26, 9 and 7.
          header: both
          rows:
            - [Climbers, A, B, C, D]
            - [First 9, 9, 9, {text: 9, fill: yellow}, 0]
            - [Next 7, 7, 7, 0, {text: 7, fill: yellow}]
            - [Other 14, 12, 10, 0, 0]
            - [Total, 28, 26, 9, 7]
