body: |
  These five counters are black on one side and white on the other, and a move flips any two. The pattern keeps changing, but the number showing black stays odd, so it can never reach 0. A fact that no move can change is an **invariant**.

  ### Why one move is enough

  Flipping two counters adds 2 black ones, removes 2, or trades one for another. None of those turns odd into even. If no single move can break a fact, a thousand moves cannot.

  So a goal that breaks the invariant is impossible. A goal that keeps it may be possible, but you still need to find a way.

  ### What to watch

  Make one move, and compare before with after.

  - Moving a block between towers keeps their **sum**.
  - Doubling one number and halving another keeps their **product**.
  - Adding 2 keeps a number odd or even. That is its **parity**.
  - Turning a ring of beads keeps their **order**.
  - On a **checkerboard**, adding 1 to two side-by-side squares raises both colors equally.

  A steady change helps too. If every cut adds one piece, the pieces tell how many cuts were made.

  ### Winning a game

  Work backward from the end. On your turn, a position is **winning** if some move leaves your opponent in a losing one. It is **losing** if no move does. When the players have different moves, keep a list for each.

  A strategy is often a fact that you make true again on every turn. With two equal piles, **copy** your opponent's move on the other pile. Whenever they can move, so can you.
figure:
  type: scene
  altText: Four rows of five counters. Two counters flip from each row to the next, leaving 5, 3, 3 and then 1 black.
  align: columns
  rows:
    - [5 black circle, {text: 5 black}]
    - [2 white circle, 3 black circle, {text: 3 black}]
    - [white circle, black circle, white circle, 2 black circle, {text: 3 black}]
    - [white circle, black circle, 3 white circle, {text: 1 black}]
widget:
  type: mean
  values: [7, 2, 6, 1, 4]
  showMean: false
  challenge:
    prompt: Watch what never changes as you move blocks. Use it to predict the height of five level towers, then build them.
    success: Each move took 1 and gave 1, so the total stayed 20. Level towers had to be 4 tall, whichever moves you chose.
    level: true
recognitionCues:
  - A move can be repeated as often as you like, and you must say which result is possible.
  - You know the start and the end, but not the moves in between.
  - Two players take turns, and one wants to be sure of winning.
commonMistakes:
  - Calling something impossible just because a few tries failed.
  - Testing an invariant on one kind of move when there are two.
  - Calling a position losing after finding one bad move. Every move from it must be bad.
  - Counting on your opponent to make a mistake.
examples:
  - gradeBand: 3-5
    stem: 'A magic tree has 5 pears. In one move, you may pick 1 pear and watch 4 new ones grow, or pick 7 pears and watch 1 new one grow. Which number of pears can the tree have after some moves: 30, 31 or 32?'
    steps:
      - text: There are too many orders to try, so study one move of each kind. The first adds $4 - 1 = 3$ pears. The second takes away $7 - 1 = 6$.
      - text: Which fact does neither move change?
        checkpoint:
          options:
            - {text: The number is odd, feedback: 'Adding 3 turns 5 into 8, which is even.'}
            - {text: What is left over after making groups of 3, correct: true, feedback: 'One move adds a group of 3, and the other removes two groups.'}
            - {text: What is left over after making groups of 6, feedback: 'The second move keeps that, but adding 3 changes it.'}
      - text: Five pears make one group of 3 with 2 left over. Whole groups come and go, but there are always 2 left over.
        figure:
          type: scene
          altText: 5, 8 and 11 pears. Each row has 2 loose pears and then one, two or three boxes of 3.
          align: left
          rows:
            - [2 pear, &pearGroup {group: [3 pear], in: box, columns: 2}]
            - [2 pear, *pearGroup, *pearGroup]
            - [2 pear, *pearGroup, *pearGroup, *pearGroup]
      - text: Grouping 30 pears leaves none over, and 31 leaves one. Only **32** is possible. Making the first move nine times gets there, since $5 + 9 \times 3 = 32$.
  - gradeBand: 3-5
    stem: Mina and Joe take turns. On a turn, a player slides either car any number of squares to the right, at least one. Whoever parks the last car on its flag wins. Mina goes first. Which move makes her sure to win?
    figure:
      type: grid
      altText: Two lanes with flags at the right end. The top car is 7 squares from its flag, and the taxi below is 4 squares from its flag.
      rows: ['c......f', '...t...f']
      legend: &raceLegend {c: {object: automobile, mirror: true}, t: {object: taxi, mirror: true}, f: chequered-flag}
    steps:
      - text: Think about the end. The winner's last move leaves the cars side by side, both on their flags. So Mina wants to be the only one who ever leaves them side by side.
      - text: Suppose they are side by side, and Joe slides one car 2 squares. What should Mina do?
        checkpoint:
          options:
            - {text: Slide the other car 2, correct: true, feedback: 'They are side by side again. If Joe had room for his move, she has room for hers.'}
            - {text: Slide the same car 2, feedback: Then Joe could bring the other car level and use her plan against her.}
      - text: Joe moves only one car, so he always breaks the tie. Mina always copies him and restores it. Only she can make the last move.
      - text: To start, she makes the cars level. She slides **the top car 3 squares**, because $7 - 4 = 3$.
        figure:
          type: grid
          altText: The top car has moved 3 squares. Both cars are now 4 squares from their flags.
          rows: ['...c...f', '...t...f']
          legend: *raceLegend
          paths: [[[1, 1], [1, 4]]]
  - gradeBand: 6-8
    stem: A patio is 3 squares by 5. Omar puts a plant on one square and covers the rest with seven mats, each covering two squares that share a side. On how many different squares could the plant stand?
    figure:
      type: grid
      altText: An empty patio of 3 rows and 5 columns.
      rows: ['.....', '.....', '.....']
    steps:
      - text: A mat covers neighbors, so color the patio like a checkerboard. There are 8 shaded squares and 7 white ones, and every mat covers one of each.
        figure:
          type: grid
          altText: The patio is colored like a checkerboard, with shaded corners.
          rows: ['#.#.#', '.#.#.', '#.#.#']
      - text: After seven mats, which color is the uncovered square?
        checkpoint:
          options:
            - {text: White, feedback: Seven mats cover all 7 white squares.}
            - {text: It depends on the mats, feedback: 'Across or down, a mat always covers one square of each color.'}
            - {text: Shaded, correct: true, feedback: The uncovered squares always include one more shaded than white.}
      - text: That rules out white, but does every shaded square work? Follow a path that snakes through the patio. A plant on a shaded square leaves an even number of squares before and after it, so mats fit along the path.
        figure:
          type: grid
          altText: A path snakes along the top row, back along the middle row and along the bottom row. A plant is on its seventh square, and seven mats follow the rest of the path.
          rows: ['#.#.#', '.#.p.', '#.#.#']
          legend: {p: {object: potted-plant, fill: shade}}
          regions: ['AABBC', 'EDD.C', 'EFFGG']
          paths:
            - {through: [[1, 1], [1, 5], [2, 5], [2, 4]], arrow: false}
            - [[2, 4], [2, 1], [3, 1], [3, 5]]
      - text: The plant could stand on any shaded square, and no other. That is **8** squares.
  - gradeBand: 6-8
    stem: A launch counter shows 12. Tia and Rob take turns lowering it by 1, 2 or 6, never below 0. Whoever reaches 0 launches the rocket and wins. Tia goes first. Which move makes her sure to win?
    steps:
      - text: Work backward, marking each number W (win) or L (lose) for the player about to move. Facing 0, you have lost. The numbers 1, 2 and 6 are W, because one move reaches 0.
      - text: From 3 you can reach only 2 or 1, which are both W. So 3 is L. Then 4 and 5 are W, because they can reach 3.
        figure:
          type: grid
          altText: The numbers 0 and 3 are marked L. The numbers 1, 2, 4, 5 and 6 are marked W. The number 7 has a question mark.
          rows: ['LWWLWWW?']
          legend: &losing {L: {text: L, fill: shade}}
          top: [0, 1, 2, 3, 4, 5, 6, 7]
      - text: From 7, the moves lead to 6, 5 or 1. What is 7 for the player about to move?
        checkpoint:
          options:
            - {text: Winning, feedback: 'Those three are W, but it is the **opponent** who gets to move from them.'}
            - {text: Losing, correct: true, feedback: Every move hands the opponent a winning number.}
      - text: Then 8 and 9 are W, since they can reach 7. From 10, the moves lead to 9, 8 or 4, which are all W. So 10 is L.
        figure:
          type: panels
          columns: 1
          altText: From 0 to 12, the numbers 0, 3, 7 and 10 are marked L, and the rest W.
          panels:
            - {type: grid, rows: ['LWWLWWW'], legend: *losing, top: [0, 1, 2, 3, 4, 5, 6]}
            - {type: grid, rows: ['LWWLWW_'], legend: *losing, top: [7, 8, 9, 10, 11, 12, '']}
      - text: Tia can move to 11, 10 or 6, and only 10 is losing for Rob. She should **lower it by 2**, then keep handing him 7, 3 or 0.
