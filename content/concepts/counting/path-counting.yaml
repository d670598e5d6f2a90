body: |
  How many routes cross this map, going only right or up? Instead of tracing them, write at each corner **how many ways lead there**. The start gets 1, and each corner adds the numbers just left of it and just below it, until the finish gets $6 + 4 = 10$.

  ### Why adding works

  Think about the **last step**. A route reaches the finish either from the left or from below, never both. Six routes arrive from the left and 4 from below. That is all of them, with none counted twice.

  ### Any one-way map

  The same rule works for trails, bricks and stepping stones. Ask, “Where could I have just come from?” and add those numbers.

  - Fill in a spot only after all the spots that lead to it.
  - If 5 routes reach a fork, **each** branch carries all 5.
  - A **blocked** spot gets 0.
  - Where you may not turn, each number passes straight across without being added.

  ### Through one spot

  If 3 routes lead to a shop and 2 lead on from it, then $3 \times 2 = 6$ routes pass the shop. Closing that spot removes exactly those 6. To see how many routes lead on from every spot, put 1 at the finish and add **backward**.

  ### Routes are words

  Write R for right and U for up. Every route on the first map is a word such as RURRU, with a U in 2 of its 5 positions. There are $5 \times 4 \div 2 = 10$ pairs of positions, so there are 10 routes again.
figure:
  type: graph
  altText: A street map 3 blocks wide and 2 tall. From the bottom, its rows of corners read 1, 1, 1, 1, then 1, 2, 3, 4, then 1, 3, 6, 10. Arrows lead from the 6 and the 4 to the 10.
  nodes:
    A: {at: [0, 0], text: 1, label: Start}
    B: {at: [1, 0], text: 1}
    C: {at: [2, 0], text: 1}
    D: {at: [3, 0], text: 1}
    E: {at: [0, 1], text: 1}
    F: {at: [1, 1], text: 2}
    G: {at: [2, 1], text: 3}
    H: {at: [3, 1], text: 4, fill: cream}
    I: {at: [0, 2], text: 1}
    J: {at: [1, 2], text: 3}
    K: {at: [2, 2], text: 6, fill: cream}
    L: {at: [3, 2], text: 10, fill: yellow, label: Finish}
  edges:
    - [A, D]
    - [E, H]
    - [I, K]
    - [A, I]
    - [B, J]
    - [C, K]
    - [D, H]
    - {from: K, to: L, arrow: true, highlight: true}
    - {from: H, to: L, arrow: true, highlight: true}
widget:
  type: latticePaths
  columns: 3
  rows: 3
  challenge:
    prompt: This map has 20 routes. Close one corner so that exactly 11 are left.
    success: Three routes led to that corner and three led on from it, so closing it removed $3 \times 3 = 9$ of the 20.
    paths: 11
    blockedCount: 1
recognitionCues:
  - The question asks how many routes, not which one is shortest.
  - Moves go only one way, such as right or up, downhill or along arrows.
  - A spot is blocked, or must be visited.
  - You spell a word by stepping from letter to letter.
commonMistakes:
  - Counting the arrows into a spot instead of adding the numbers that they carry.
  - Adding 1 for each step. The numbers count routes, not distance.
  - Filling in a spot before everything that leads to it is ready.
  - Adding the routes before and after a required stop. They multiply.
examples:
  - gradeBand: 3-5
    stem: A rabbit hops to the carrot, one square at a time, always right or down. It stays off the cactus. How many different routes can it take?
    figure:
      type: grid
      altText: A 4 by 4 garden with a rabbit at the top left and a carrot at the bottom right. A cactus is in row 2, column 3.
      rows: ['r...', '..x.', '....', '...c']
      legend: {r: rabbit-face, x: cactus, c: carrot}
    steps:
      - text: Write in each square how many routes reach it. The top row and the left column get 1, because the only way there is straight.
      - text: Each of the other squares is entered from above or from the left, so add those two numbers. The cactus counts as 0.
        figure:
          type: grid
          altText: The rows read 1, 1, 1, 1, then 1, 2, cactus, 1, then 1, 3 and a question mark under the cactus.
          cells:
            - [1, 1, 1, 1]
            - [1, 2, {object: cactus}, 1]
            - [1, 3, {text: '?', fill: yellow}, .]
            - [1, ., ., {object: carrot}]
      - text: What number goes in the square under the cactus?
        checkpoint:
          options:
            - {text: '0', feedback: The rabbit can still hop in from the left.}
            - {text: '3', correct: true, feedback: 'Three routes come from the left, and none from above.'}
            - {text: '4', feedback: 'One more hop makes each route longer, but it adds no new route.'}
      - text: Keep adding, row by row. The carrot's square gets $7 + 4 = 11$, so there are **11** routes.
        figure:
          type: grid
          altText: The third row reads 1, 3, 3, 4, and the bottom row reads 1, 4, 7, 11.
          cells:
            - [1, 1, 1, 1]
            - [1, 2, {object: cactus}, 1]
            - [1, 3, 3, {text: 4, fill: cream}]
            - [1, 4, {text: 7, fill: cream}, {text: 11, fill: yellow}]
  - gradeBand: 3-5
    stem: A hamster runs through these tubes, always following the arrows. How many different routes lead to the peanuts?
    figure:
      type: graph
      altText: Two tubes lead from the hamster to room A, and one to room B. A leads to B and C. B leads to C and the peanuts. C leads to the peanuts.
      directed: true
      nodes:
        S: &hamster {at: [0, 0], object: hamster}
        A: [1.2, 2]
        B: [2.4, 0]
        C: [3.6, 2]
        T: &peanuts {at: [4.8, 0], object: peanuts}
      edges: &tubes
        - {from: S, to: A, bend: 0.22}
        - {from: S, to: A, bend: -0.22}
        - [S, B]
        - [A, B]
        - [A, C]
        - [B, C]
        - [B, T]
        - [C, T]
    steps:
      - text: Start with room A, because only the hamster's own room leads to it. Two tubes arrive there, so it has 2 routes.
      - text: Room B gets 1 route straight from the start and 2 through A. That makes $1 + 2 = 3$.
        figure:
          type: graph
          altText: Room A has 2 routes and room B has 3. Room C has a question mark.
          directed: true
          nodes:
            S: *hamster
            A: &roomA {at: [1.2, 2], text: 2, label: A}
            B: &roomB {at: [2.4, 0], text: 3, label: B}
            C: {at: [3.6, 2], text: '?', fill: yellow, label: C}
            T: *peanuts
          edges: *tubes
      - text: How many routes reach room C?
        checkpoint:
          options:
            - {text: '2', feedback: 'Two tubes arrive, but each carries several routes.'}
            - {text: '5', correct: true, feedback: Two come from A and 3 come from B.}
            - {text: '6', feedback: 'The last tube comes from A **or** from B, so add instead of multiplying.'}
      - text: The peanuts are reached from B or from C. There are $3 + 5 = 8$ routes.
        figure:
          type: graph
          altText: Rooms A, B and C have 2, 3 and 5 routes, and the finish has 8.
          directed: true
          nodes:
            S: *hamster
            A: *roomA
            B: *roomB
            C: {at: [3.6, 2], text: 5, label: C}
            T: {at: [4.8, 0], text: 8, fill: yellow}
          edges: *tubes
  - gradeBand: 6-8
    stem: In one move, a robot slides any number of squares to the right, or any number of squares up, and stops. How many different sequences of moves take it to the flag? Two short slides are different from one long slide.
    figure:
      type: grid
      altText: A board with 3 rows and 4 columns. A robot is at the bottom left and a flag is at the top right.
      rows: ['...f', '....', 'r...']
      legend: {r: robot, f: triangular-flag}
    steps:
      - text: Ask where the last move began. It could be any square to the left in the same row, or any square below in the same column. So add all of their counts.
      - text: The start gets 1. The bottom row continues with 1, then $1 + 1 = 2$, then $1 + 1 + 2 = 4$.
        figure:
          type: grid
          altText: The bottom row reads 1, 1, 2, 4. The middle row reads 1, 2 and a question mark.
          cells:
            - [., ., ., {object: triangular-flag}]
            - [1, 2, {text: '?', fill: yellow}, .]
            - [1, 1, 2, 4]
      - text: Which number belongs at the question mark?
        checkpoint:
          options:
            - {text: '3', feedback: That counts only slides from the left. The robot can also come from below.}
            - {text: '4', feedback: That uses only the two neighbors. A long slide can come from the far left.}
            - {text: '5', correct: true, feedback: 'The row gives $1 + 2$, and the column gives 2 more.'}
      - text: Fill in the rest. The flag collects $2 + 5 + 14 = 21$ from its row and $12 + 4 = 16$ from its column, so there are **37** sequences.
        figure:
          type: grid
          altText: The middle row reads 1, 2, 5, 12, and the top row reads 2, 5, 14, 37.
          cells:
            - [{text: 2, fill: cream}, {text: 5, fill: cream}, {text: 14, fill: cream}, {text: 37, fill: yellow}]
            - [1, 2, 5, {text: 12, fill: cream}]
            - [1, 1, 2, {text: 4, fill: cream}]
  - gradeBand: 6-8
    stem: A courier rides from $A$ to $B$, always heading right or up. She must collect a parcel at $P$, and the street from $X$ to $Y$ is flooded. How many routes can she take?
    figure:
      type: geometry
      altText: A street grid 5 blocks wide and 4 tall, from A to B. P is 2 right and 1 up from A. The flooded street starts at X, 3 right and 2 up, and runs one block right to Y.
      points: &streetPoints {A: [0, 0], P: [2, 1], X: [3, 2], 'Y': [4, 2], B: [5, 4]}
      labels: &streetLabels {A: sw, P: se, X: nw, 'Y': ne, B: ne}
      shapes:
        - &levelStreets {line: [[0, 0], [5, 0], [5, 1], [0, 1], [0, 2], [5, 2], [5, 3], [0, 3], [0, 4], [5, 4]], color: gray}
        - &uprightStreets {line: [[0, 0], [0, 4], [1, 4], [1, 0], [2, 0], [2, 4], [3, 4], [3, 0], [4, 0], [4, 4], [5, 4], [5, 0]], color: gray}
        - &floodedStreet {line: X Y, color: blue, width: thick}
        - &streetDots {dots: A P X Y B}
    steps:
      - text: Every route stops at $P$, so split the trip there. Write R for right and U for up. The first part is RRU, RUR or URR, which is 3 ways.
        figure:
          type: geometry
          altText: A 2 by 1 block from A to P and a 3 by 3 block from P to B are shaded.
          points: *streetPoints
          labels: *streetLabels
          shapes:
            - {rect: [0, 0, 2, 1], fill: shade, color: none}
            - {rect: [2, 1, 3, 3], fill: cream, color: none}
            - *levelStreets
            - *uprightStreets
            - *floodedStreet
            - *streetDots
      - text: Ignore the flood for now. From $P$ to $B$ she rides 6 blocks, and any 3 of them can go up. Choosing those 3 gives $\frac{6 \times 5 \times 4}{3 \times 2 \times 1} = 20$ ways. Adding corner by corner gives 20 too.
      - text: There are 2 ways from $P$ to $X$ and 3 ways from $Y$ to $B$. How many of the 20 use the flooded street?
        checkpoint:
          options:
            - {text: '1', feedback: 'It is one street, but several routes run along it.'}
            - {text: '5', feedback: 'A route needs a way to $X$ **and** a way on from $Y$, so multiply.'}
            - {text: '6', correct: true, feedback: Each of the 2 beginnings goes with each of the 3 endings.}
      - text: That leaves $20 - 6 = 14$ dry ways from $P$ to $B$. She can take $3 \times 14 = 42$ routes.
