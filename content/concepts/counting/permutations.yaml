body: |
  A fox, a panda and a frog line up. Any of the 3 can go first, either of the other 2 can go second, and 1 is left to go last. That makes $3 \times 2 \times 1 = 6$ orders, or **permutations**.

  ### Why the numbers count down

  Nobody can take two spots, so each spot has one choice fewer. Four different things have $4 \times 3 \times 2 \times 1 = 24$ orders. This is written $4!$ and read “4 **factorial**.” Next comes $5! = 120$.

  ### Deal with the rule first

  Line up A, B, C, D and E.

  - **A at an end.** A has 2 spots, and the rest have 24 orders: $2 \times 24 = 48$.
  - **A, B, C together.** Glue them into one block. Order it with D and E, then order its inside: $6 \times 6 = 36$.
  - **A and B apart.** Order the other three. Counting the ends, A has 4 gaps, then B has 3: $6 \times 4 \times 3 = 72$.
  - **A and B in front.** Order each group separately: $2 \times 6 = 12$.

  ### When orders look the same

  The letters of BOOK have 24 orders, but swapping the two Os changes nothing. Each word appears twice, so there are $24 \div 2 = 12$. For three identical letters, divide by $3! = 6$.

  If turning a round table changes nothing, keep one person still and line up the rest.

  ### Swap and halve

  Swapping Ana and Ben turns each order with Ana ahead into one with Ben ahead. If the rules treat them alike, exactly half have Ana ahead. Remove any ties before you halve.
figure:
  type: tree
  altText: A tree with 3 branches for the first animal, 2 from each for the second, and 1 for the last. It ends in six orders.
  root:
    - .
    - [{object: fox}, [{object: panda}, {object: frog}], [{object: frog}, {object: panda}]]
    - [{object: panda}, [{object: fox}, {object: frog}], [{object: frog}, {object: fox}]]
    - [{object: frog}, [{object: fox}, {object: panda}], [{object: panda}, {object: fox}]]
widget:
  type: treeDiagram
  labels: [First, Second]
  counts: [2]
  pool: Runners
  challenge:
    prompt: First and second place in a race can be won in 20 different ways. How many runners are there?
    success: Any of 5 runners can be first. That runner cannot also be second, so there are $5 \times 4 = 20$ ways.
    outcomes: 20
recognitionCues:
  - People or things go in a row, a stack, a schedule or a circle.
  - Each thing is used once, and swapping two makes a new result.
  - Some must be together, apart, at an end or ahead of others.
commonMistakes:
  - Using the same number of choices for every spot.
  - Gluing two neighbors together and forgetting that they can trade places.
  - Leaving the one with a rule until last, when its spots may be taken.
  - Counting a swap of two identical things as a new order.
examples:
  - gradeBand: 3-5
    stem: Grandma and her four grandchildren sit in a row of five seats at the circus. Grandma takes the middle seat, and Bo, the youngest, must sit next to her. In how many ways can they sit?
    figure:
      type: grid
      altText: Five seats in a row, with Grandma in the middle one.
      rows: ['..g..']
      legend: {g: old-woman-medium}
    steps:
      - text: Seat Bo before the others can take his spots. He has 2 choices, one on each side of Grandma.
        figure:
          type: panels
          altText: Bo sits just left of Grandma, or just right of her. Three seats stay empty.
          columns: 1
          panels:
            - {type: grid, rows: ['.bg..'], legend: &familyLegend {g: old-woman-medium, b: {object: boy-medium, fill: cream}}}
            - {type: grid, rows: ['..gb.'], legend: *familyLegend}
      - text: Once Bo sits down, in how many ways can the other three children fill the empty seats?
        checkpoint:
          options:
            - {text: '3', feedback: That fills only the first empty seat. The other two children can still swap.}
            - {text: '6', correct: true, feedback: 'The choices count down: $3 \times 2 \times 1 = 6$.'}
            - {text: '27', feedback: A child who has a seat cannot be picked again.}
      - text: Each of Bo's 2 seats goes with 6 orders of the others. They can sit in $2 \times 6 = 12$ ways.
  - gradeBand: 3-5
    stem: Hana lines up these five toys on a shelf. The robot must be right next to its rocket. How many different orders are possible?
    figure:
      type: scene
      altText: A robot, a teddy bear, a drum, a rocket and a sailboat.
      size: 42
      rows:
        - [robot, teddy-bear, drum, rocket, sailboat]
    steps:
      - text: To keep the robot and the rocket together, put them in one box and move the box like a single toy.
        figure:
          type: scene
          altText: The robot and the rocket share a box, beside the bear, the drum and the sailboat.
          size: 40
          rows:
            - [{group: [robot, rocket], in: box, columns: 2, fill: cream}, teddy-bear, drum, sailboat]
      - text: In how many orders can the box and the other toys stand?
        checkpoint:
          options:
            - {text: '6', feedback: That lines up only the three loose toys. The box moves too.}
            - {text: '24', correct: true, feedback: Four things have $4 \times 3 \times 2 \times 1 = 24$ orders.}
            - {text: '120', feedback: That is for five separate toys. The box counts as one thing.}
      - text: Now look inside the box. Wherever it stands, the robot can be on the left or on the right.
        figure:
          type: scene
          altText: The same lineup twice, with the robot and the rocket trading places inside the box.
          size: 40
          rows:
            - [{group: [robot, rocket], in: box, columns: 2, fill: cream}, teddy-bear, drum, sailboat]
            - [{group: [rocket, robot], in: box, columns: 2, fill: cream}, teddy-bear, drum, sailboat]
      - text: There are $24 \times 2 = 48$ orders.
  - gradeBand: 6-8
    stem: A team cheer has seven beats. Three are identical claps, two are identical stomps, one is a whistle and one is a yell. The whistle and the yell cannot be on neighboring beats. How many cheers are possible?
    steps:
      - text: To keep two beats apart, line up the other five first. Then slip the whistle and the yell into different gaps.
      - text: How many different orders do 3 claps and 2 stomps have?
        checkpoint:
          options:
            - {text: '10', correct: true, feedback: 'Divide out the orders of both kinds: $\frac{120}{6 \times 2} = 10$.'}
            - {text: '20', feedback: 'The claps can be shuffled in $3! = 6$ ways and the stomps in 2. Divide by both.'}
            - {text: '120', feedback: That treats a swap of two claps as a new order.}
      - text: Each order has 6 gaps, counting the ends. The whistle takes any of the 6, and the yell takes any of the other 5.
        figure:
          type: geometry
          altText: A row of clap, stomp, clap, clap, stomp. Arrows point to the six gaps, including both ends.
          shapes:
            - {circle: [1, 0], r: 0.7, fill: shade, label: C}
            - {circle: [3, 0], r: 0.7, fill: white, label: S}
            - {circle: [5, 0], r: 0.7, fill: shade, label: C}
            - {circle: [7, 0], r: 0.7, fill: shade, label: C}
            - {circle: [9, 0], r: 0.7, fill: white, label: S}
            - {line: [[0, 1.7], [0, 0.5]], arrow: true, color: orange}
            - {line: [[2, 1.7], [2, 0.5]], arrow: true, color: orange}
            - {line: [[4, 1.7], [4, 0.5]], arrow: true, color: orange}
            - {line: [[6, 1.7], [6, 0.5]], arrow: true, color: orange}
            - {line: [[8, 1.7], [8, 0.5]], arrow: true, color: orange}
            - {line: [[10, 1.7], [10, 0.5]], arrow: true, color: orange}
      - text: There are $10 \times 6 \times 5 = 300$ cheers.
  - gradeBand: 6-8
    stem: Six different animals are bolted evenly around a carousel. The zebra must not be next to the lion. Layouts that match after the carousel turns are the same. How many layouts are possible?
    steps:
      - text: Any layout can be turned until the lion is at the top. So fix the lion there, and each layout is counted just once.
        figure:
          type: graph
          altText: Six spots in a ring, with the lion at the top.
          nodes:
            A: {at: [0, 2], object: lion}
            B: {at: [1.73, 1]}
            C: {at: [1.73, -1]}
            D: {at: [0, -2]}
            E: {at: [-1.73, -1]}
            F: {at: [-1.73, 1]}
          edges: &carouselEdges [[A, B], [B, C], [C, D], [D, E], [E, F], [F, A]]
      - text: The zebra has a rule, so it goes next. How many different spots can it take?
        checkpoint:
          options:
            - {text: '2', feedback: Two spots ahead of the lion and two spots behind it are different. No turn changes one into the other.}
            - {text: '3', correct: true, feedback: 'Five spots are free, and 2 of them are next to the lion.'}
            - {text: '4', feedback: 'In a ring, the lion has a neighbor on each side.'}
      - text: The other four animals fill the remaining spots like an ordinary line, in $4! = 24$ ways.
        figure:
          type: graph
          altText: The zebra takes one of the three spots away from the lion. The other spots have 4, 3, 2 and 1 choices.
          nodes:
            A: {at: [0, 2], object: lion}
            B: {at: [1.73, 1], text: 4}
            C: {at: [1.73, -1], object: zebra}
            D: {at: [0, -2], text: 3}
            E: {at: [-1.73, -1], text: 2}
            F: {at: [-1.73, 1], text: 1}
          edges: *carouselEdges
      - text: There are $3 \times 24 = 72$ layouts.
  - gradeBand: 6-8
    stem: Six students each give one speech. Priya must speak at some time before Quinn, and Rafael refuses to go first or last. How many speaking orders are possible?
    steps:
      - text: Listing spots for Priya and Quinn would take many cases, so set their rule aside. Rafael has 4 spots, and the rest have $5! = 120$ orders. That makes $4 \times 120 = 480$.
      - text: Take any of those orders and swap Priya with Quinn. Rafael does not move, so the 480 orders fall into pairs.
      - text: In each pair, how many of the two orders have Priya before Quinn?
        checkpoint:
          options:
            - {text: Both or neither, feedback: The swap always changes which of them speaks earlier.}
            - {text: It depends on Rafael, feedback: 'Even with Rafael between them, the swap reverses who is earlier.'}
            - {text: Exactly one, correct: true, feedback: 'Priya is earlier in one, and Quinn is earlier in the other.'}
      - text: Half of the orders work, so there are $480 \div 2 = 240$.
