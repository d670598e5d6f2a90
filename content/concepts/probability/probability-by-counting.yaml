body: |
  When a whole team, order or route is random, solve two counting problems and divide. Each row below is one of the 10 ways to choose two of five seats. The seats are together in 4 of them, so that has probability $\frac{4}{10} = \frac{2}{5}$.

  ### Count without listing

  - **Orders:** 5 different things line up in $5 \times 4 \times 3 \times 2 \times 1$ ways, written $5!$.
  - **Teams:** 3 of 7 things can be chosen in $\frac{7 \times 6 \times 5}{3!} = 35$ ways, written $\binom{7}{3}$.
  - **Routes:** to go 4 blocks right and 3 up, choose which 3 of the 7 steps go up. That is 35 again.

  Build a favorable outcome part by part, and multiply the choices. If it comes in several kinds, add cases that do not overlap.

  ### Why order is up to you

  Suppose it matters who takes which of the two seats. Then every pair counts twice, favorable or not, and $\frac{8}{20}$ is still $\frac{2}{5}$. The extra factor cancels.

  So use the simplest outcomes that are equally likely. Just count the top and the bottom **the same way**.

  ### Ignore what does not matter

  In a shuffled line of 20 people, Al, Bea and Cy are equally likely to stand in any of their $3! = 6$ orders. So Al is ahead of both others with probability $\frac{2}{6} = \frac{1}{3}$, wherever the other 17 stand.

  If an event can happen at several spots but never at two at once, find the chance for each spot and add.
figure:
  type: panels
  altText: Each row shows one way to choose two of five seats. Four rows have neighboring seats, and six rows have seats apart.
  panels:
    - {type: grid, rows: ['oo...', '.oo..', '..oo.', '...oo'], regions: [aaaaa, bbbbb, ccccc, ddddd], legend: {o: {object: chair, fill: yellow}}, caption: 4 together}
    - {type: grid, rows: ['o.o..', 'o..o.', 'o...o', '.o.o.', '.o..o', '..o.o'], regions: [aaaaa, bbbbb, ccccc, ddddd, eeeee, fffff], legend: {o: {object: chair, fill: light}}, caption: 6 apart}
widget:
  type: organizedList
  cards: '12345'
  size: 3
  kind: teams
  favorable: ['123', '125', '134', '145', '235', '345']
  challenge:
    prompt: How often do three random cards have an even sum? Build every set of three. Even sums turn green.
    success: It is even in 6 of the 10 sets. You need two of the three odd cards and one of the two even cards, and $3 \times 2 = 6$.
    found: 10
recognitionCues:
  - Things are shuffled, seated or split into teams at random.
  - Several items are chosen at once.
  - All routes or arrangements are equally likely, and there are too many to list.
commonMistakes:
  - Counting the favorable outcomes without order and the total with order.
  - Ignoring order when results can repeat. With two dice, a 1 and a 2 is twice as likely as two 1s.
  - Counting one outcome twice because it can be built in two ways.
  - Arranging everything when only a few items matter.
examples:
  - gradeBand: 6-8
    stem: Eight pegs stand in 2 rows of 4, with neighbors 1 inch apart. Three of them are chosen at random. What is the probability that they are the corners of a right triangle?
    figure:
      type: geometry
      altText: Eight evenly spaced pegs in two rows of four.
      points: &pegPoints {a: [0, 0], b: [1, 0], c: [2, 0], d: [3, 0], e: [0, 1], f: [1, 1], g: [2, 1], h: [3, 1]}
      shapes:
        - &pegboard {rect: [-0.4, -0.4, 3.8, 1.8], fill: light, color: none, round: 0.15}
        - &pegs {dots: a b c d e f g h}
    steps:
      - text: The order of picking does not change the triangle, so count sets of pegs throughout. There are $\binom{8}{3} = 56$ in all.
      - text: The two pegs of one column make a right triangle with any third peg. How many sets are like that?
        figure:
          type: geometry
          altText: A right triangle uses both pegs of the first column and one more peg.
          points: *pegPoints
          shapes:
            - *pegboard
            - {polygon: e a c, fill: cream, color: orange}
            - {right: e a c}
            - *pegs
        checkpoint:
          options:
            - {text: '12', feedback: The third peg can be in either row.}
            - {text: '24', correct: true, feedback: 'There are 4 columns and 6 other pegs, and $4 \times 6 = 24$.'}
            - {text: '48', feedback: 'That counts each column twice, once from each of its pegs. The 56 sets ignore order.'}
      - text: In the other case, no side is upright. The right angle then needs two diagonals of small squares, meeting at one of the 4 middle pegs, which gives 4 more sets.
        figure:
          type: geometry
          altText: A right triangle has its right angle at a middle peg of the top row and its longest side along the bottom row.
          points: *pegPoints
          shapes:
            - *pegboard
            - {polygon: b g d, fill: cream, color: orange}
            - {right: b g d}
            - *pegs
      - text: The cases do not overlap, so $24 + 4 = 28$ sets work. The probability is $\frac{28}{56} = \frac{1}{2}$.
  - gradeBand: 6-8
    stem: Imre walks to school along these streets, going only right or up. He picks his route at random from all such routes. What is the probability that he walks along the thick block, past the bakery?
    figure:
      type: geometry
      altText: Streets 4 blocks wide and 3 tall, with home at the bottom left and school at the top right. The thick block is one street up, between 1 and 2 blocks from the left.
      shapes:
        - &outerStreets {rect: [0, 0, 4, 3], fill: light, color: gray}
        - &verticalStreets {line: [[1, 0], [1, 3], [2, 3], [2, 0], [3, 0], [3, 3]], color: gray}
        - &horizontalStreets {line: [[0, 1], [4, 1], [4, 2], [0, 2]], color: gray}
        - &bakeryBlock {rect: [1, 0.93, 1, 0.14], fill: purple, color: purple, round: 0.05}
        - &bakery {object: bread, at: [1.5, 1.4], size: 0.5}
        - &home {object: house, at: [0, 0]}
        - &school {object: school, at: [4, 3]}
    steps:
      - text: Whole routes are the equally likely outcomes. Each has 7 steps, and any 3 of them can be the ones that go up. That makes $\binom{7}{3} = 35$ routes.
      - text: Build a favorable route in parts. There are 2 ways to reach the thick block. After it, 2 of the last 4 steps go up, in $\binom{4}{2} = 6$ ways.
        figure:
          type: geometry
          altText: A 1 by 1 square of streets before the thick block and a 2 by 2 square after it are highlighted.
          shapes:
            - *outerStreets
            - *verticalStreets
            - *horizontalStreets
            - {rect: [0, 0, 1, 1], fill: cream, color: orange}
            - {rect: [2, 1, 2, 2], fill: cream, color: orange}
            - {line: [[3, 1], [3, 3]], color: orange}
            - {line: [[2, 2], [4, 2]], color: orange}
            - *bakeryBlock
            - *bakery
            - *home
            - *school
      - text: How many routes pass the bakery?
        checkpoint:
          options:
            - {text: '6', feedback: That counts only the endings. Each can follow either start.}
            - {text: '8', feedback: 'A route needs a start and an ending, so the choices multiply.'}
            - {text: '12', correct: true, feedback: Each of the 2 starts goes with each of the 6 endings.}
      - text: So 12 of the 35 routes are favorable, and the probability is $\frac{12}{35}$.
  - gradeBand: 6-8
    stem: A playlist has 4 jazz songs, 2 folk songs and 9 pop songs. Each plays once, in random order. What is the probability that some jazz song plays before both folk songs, and another plays after both?
    steps:
      - text: There are $15!$ orders, but the pop songs cannot affect the event. Cross them out. The other 6 songs are still in random order.
      - text: Only the pattern of jazz (J) and folk (F) matters, such as this one. How many patterns are there?
        figure:
          type: grid
          altText: The pattern F, J, J, F, J, J in six positions.
          rows: ['fJJfJJ']
          legend: {f: {text: F, fill: shade}}
        checkpoint:
          options:
            - {text: '15', correct: true, feedback: 'Choose 2 of the 6 positions for folk: $\binom{6}{2} = 15$.'}
            - {text: '30', feedback: Swapping the two folk songs leaves the same pattern.}
            - {text: '64', feedback: That allows any number of folk songs. There are exactly 2.}
      - text: A favorable pattern starts and ends with J. So both folk songs go in the 4 middle positions, in $\binom{4}{2} = 6$ ways.
        figure:
          type: grid
          altText: Six positions with J at each end and four open positions between them.
          rows: ['J????J']
      - text: Every pattern stands for the same number of orders, so the probability is $\frac{6}{15} = \frac{2}{5}$.
