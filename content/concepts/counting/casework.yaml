body: |
  Roll a die twice. In how many ways can the second roll be at least double the first? That depends on the first roll, so make each first roll its own **case** and add: $5 + 3 + 1 = 9$ ways.

  ### Why adding works

  An **outcome** is one way that things can turn out. Good cases are like drawers, and every outcome goes in **exactly one** drawer. Before you add, ask two questions. Does every outcome fit somewhere? Could any outcome fit in two places?

  ### Split on what you wish you knew

  When you catch yourself saying “it depends,” you have found your cases. Multiply inside a case, and add the cases at the end. Here are three useful ways to split.

  - By **position**. A 3 by 3 board has nine squares but only three kinds: corner, edge and center.
  - By **how many**. Two rolls can show no odd numbers, one or two.
  - By **which numbers**. Three rolls that total 5 are either two 1s and a 3, or two 2s and a 1. Each case has 3 orders.

  ### Count the opposite

  “At least one” often means many cases, while “none” is a single case. Two rolls have $6 \times 6 = 36$ outcomes, and $5 \times 5 = 25$ have no six. So $36 - 25 = 11$ have at least one six.

  ### If cases overlap

  “The first roll is a six” has 6 outcomes, and so does “the second roll is a six.” Double six is in both cases, so subtract it once: $6 + 6 - 1 = 11$.
figure:
  type: grid
  altText: A first roll of 1 allows second rolls 2 to 6. A first roll of 2 allows 4 to 6, a 3 allows only 6, and higher rolls allow none.
  cells:
    - [., {text: 2, fill: shade}, {text: 3, fill: shade}, {text: 4, fill: shade}, {text: 5, fill: shade}, {text: 6, fill: shade}]
    - [., ., ., {text: 4, fill: yellow}, {text: 5, fill: yellow}, {text: 6, fill: yellow}]
    - [., ., ., ., ., {text: 6, fill: teal}]
    - [., ., ., ., ., .]
  left: [After 1, After 2, After 3, Higher]
  right: [5 ways, 3 ways, 1 way, none]
widget:
  type: organizedList
  cards: AAABB
  size: 3
  challenge:
    prompt: Make every three-letter code from these cards. Finish the case “starts with A” before “starts with B.”
    success: The two cases give $4 + 3 = 7$. Counting the opposite agrees, since only BBB is missing from all $2 \times 2 \times 2 = 8$ codes.
    found: 7
recognitionCues:
  - You try to multiply, but the number of options depends on an earlier choice.
  - Corners, edges and middles behave differently.
  - A total can be reached in a few different ways.
  - The words “at least one” or “not” hint that the opposite is easier to count.
commonMistakes:
  - Using cases that overlap, so that one outcome is counted twice.
  - Leaving out a small case, such as none or all the same.
  - Multiplying the counts of the cases instead of adding them.
  - Counting the opposite and forgetting to subtract it from the total.
examples:
  - gradeBand: 3-5
    stem: Lupe has \$6 to spend at a yard sale. She will buy one ball and one of the toys in the bottom row. She does not have to spend it all. How many different pairs could she buy?
    figure:
      type: scene
      altText: Four balls cost 1, 2, 2 and 4 dollars. Five toys cost 2, 3, 4, 4 and 5 dollars.
      size: 42
      rows:
        - [{object: baseball, caption: $1}, {object: soccer-ball, caption: $2}, {object: basketball, caption: $2}, {object: american-football, caption: $4}]
        - [{object: kite, caption: $2}, {object: drum, caption: $3}, {object: teddy-bear, caption: $4}, {object: sailboat, caption: $4}, {object: robot, caption: $5}]
    steps:
      - text: The toys she can afford depend on the price of her ball. So make three cases, for a ball that costs \$1, \$2 or \$4.
      - text: The \$1 ball leaves enough for any of the 5 toys. The \$4 ball leaves \$2, which buys only the kite.
      - text: How many pairs have a \$2 ball?
        checkpoint:
          options:
            - {text: '4', feedback: 'She can afford 4 toys, but there are two different \$2 balls.'}
            - {text: '6', feedback: 'Each of the 2 balls goes with each of 4 toys, so multiply.'}
            - {text: '8', correct: true, feedback: Two balls go with 4 toys each.}
      - text: Every pair is in just one case, so add. Lupe could buy $5 + 8 + 1 = 14$ different pairs.
        figure:
          type: table
          altText: The three cases give 5, 8 and 1 pairs.
          rows:
            - [Case, Balls, Toys, Pairs]
            - [$1 ball, 1, 5, {text: 5, fill: yellow}]
            - [$2 ball, 2, 4, {text: 8, fill: yellow}]
            - [$4 ball, 1, 1, {text: 1, fill: yellow}]
  - gradeBand: 3-5
    stem: Dex's porch has three steps. He paints each one white, yellow or blue. At least two neighboring steps must match. In how many ways can he paint them, including this one?
    figure:
      type: grid
      altText: Three steps. The top two are yellow and the bottom one is blue.
      rows: ['____yy', '__yyyy', 'bbbbbb']
      legend: {y: yellow, b: blue}
      regions: ['....AA', '..BBBB', 'CCCCCC']
      gridLines: none
      cell: 28
    steps:
      - text: The top two could match, or the bottom two, or all three. It is quicker to count the opposite. Start with all $3 \times 3 \times 3 = 27$ ways to paint, then take away those that break the rule.
      - text: Which ways **break** the rule?
        checkpoint:
          options:
            - {text: Those where no neighbors match, correct: true, feedback: That is the exact opposite of the rule.}
            - {text: Only those with three different colors, feedback: 'Blue, white, blue has just two colors, and it breaks the rule too.'}
      - text: For those, the bottom step has 3 options. Each step above it must differ from the one below, so there are $3 \times 2 \times 2 = 12$.
      - text: Dex can paint the steps in $27 - 12 = 15$ ways.
  - gradeBand: 6-8
    stem: A lamp on this fixed board shines along the diagonals through its square. A butterfly lands on another square, which must be in the light. In how many ways can the lamp and the butterfly be placed, including this one?
    figure:
      type: grid
      altText: A 4 by 4 board. A lamp in the top row lights three squares along its diagonals, and a butterfly is on one of them.
      rows: ['.l..', 'y.y.', '...m', '....']
      legend: {l: light-bulb, y: cream, m: {object: butterfly, fill: cream}}
    steps:
      - text: The butterfly's options depend on where the lamp is. Turning or flipping the board shows that there are only three kinds of square.
        figure:
          type: grid
          altText: The board has 4 corner squares marked C, 8 edge squares marked E and 4 middle squares marked M.
          rows: ['ceec', 'emme', 'emme', 'ceec']
          legend: {c: {text: C, fill: shade}, e: {text: E}, m: {text: M, fill: yellow}}
      - text: A lamp in a corner lights 3 other squares, and so does a lamp on an edge. How many does a middle lamp light?
        checkpoint:
          options:
            - {text: '4', feedback: One of the four beams runs on for a second square.}
            - {text: '5', correct: true, feedback: It lights 3 on the long diagonal and 2 on the short one.}
            - {text: '7', feedback: 'The diagonals have 4 and 3 squares, but both include the square of the lamp.'}
      - text: Multiply inside each case. Corners give $4 \times 3 = 12$, edges give $8 \times 3 = 24$, and middles give $4 \times 5 = 20$.
        figure:
          type: panels
          altText: A corner lamp lights 3 squares, an edge lamp lights 3, and a middle lamp lights 5.
          panels:
            - {type: grid, caption: 4 corners, rows: ['l...', '.y..', '..y.', '...y'], legend: &lampLegend {l: light-bulb, y: yellow}}
            - {type: grid, caption: 8 edges, rows: ['.l..', 'y.y.', '...y', '....'], legend: *lampLegend}
            - {type: grid, caption: 4 middles, rows: ['y.y.', '.l..', 'y.y.', '...y'], legend: *lampLegend}
      - text: Adding the cases gives $12 + 24 + 20 = 56$ ways.
  - gradeBand: 6-8
    stem: Zuri spins this spinner three times and writes the results in order. How many of the possible lists have an odd sum?
    figure:
      type: spinner
      altText: A spinner with five equal sectors, numbered 1 to 5.
      sectors: [1, 2, 3, 4, 5]
    steps:
      - text: Splitting by the sum would take seven cases. Split by how many spins are odd instead. An odd sum needs exactly one odd spin, or all three.
      - text: The spinner has 3 odd numbers, so three odd spins make $3 \times 3 \times 3 = 27$ lists.
      - text: How many lists have one odd spin and two even spins?
        checkpoint:
          options:
            - {text: '12', feedback: That puts the odd spin first. It could also be second or third.}
            - {text: '36', correct: true, feedback: 'The odd spin has 3 positions, and each gives $3 \times 2 \times 2 = 12$ lists.'}
            - {text: '72', feedback: 'The pattern odd, even, even has only 3 orders, not 6.'}
      - text: The two cases cannot overlap, so $27 + 36 = 63$ lists have an odd sum.
        figure:
          type: table
          altText: Three odd spins give 27 lists. Each of the three patterns with one odd spin gives 12.
          rows:
            - [1st, 2nd, 3rd, Lists]
            - [&oddSpin {text: odd, fill: cream}, *oddSpin, *oddSpin, 27]
            - [*oddSpin, even, even, 12]
            - [even, *oddSpin, even, 12]
            - [even, even, *oddSpin, 12]
  - gradeBand: 6-8
    stem: On each of six days, Marek either practices the cello or skips it. He earns a badge if he practices on at least three days in a row. How many different six-day records earn the badge?
    steps:
      - text: Cases such as “days 1 to 3” and “days 2 to 4” overlap, since a long streak fits both. Split by the day on which the streak **begins**. Six days cannot hold two separate streaks of three.
      - text: Write P for practice and S for skip. If the streak begins on day 1, each of the last three days is free to be P or S, giving $2^3 = 8$ records.
        figure:
          type: grid
          altText: Days 1 to 3 are practice days, and days 4 to 6 are free. That gives 8 records.
          rows: ['ppp...']
          legend: {p: {text: P, fill: shade}}
          cell: 36
          top: [1, 2, 3, 4, 5, 6]
          right: [8 ways]
      - text: In how many records does the streak begin on day 2?
        checkpoint:
          options:
            - {text: '4', correct: true, feedback: 'Day 1 must be a skip, so only days 5 and 6 are free.'}
            - {text: '8', feedback: 'Day 1 is not free. If he practiced then, the streak began on day 1.'}
      - text: A streak that begins on day 3 or day 4 also needs a skip just before it, and also leaves two days free.
        figure:
          type: grid
          altText: Streaks that begin on days 1, 2, 3 and 4 give 8, 4, 4 and 4 records.
          rows: ['ppp...', 'Sppp..', '.Sppp.', '..Sppp']
          legend: {p: {text: P, fill: shade}}
          cell: 36
          top: [1, 2, 3, 4, 5, 6]
          right: [8 ways, 4 ways, 4 ways, 4 ways]
      - text: In all, $8 + 4 + 4 + 4 = 20$ records earn the badge.
