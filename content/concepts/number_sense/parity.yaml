body: |
  An **even** number splits into pairs. An **odd** number has one left over. Put two odd numbers together and their leftovers make a new pair, so $5 + 7$ must be even.

  ### Why only the odd numbers matter

  Whether a number is odd or even is its **parity**. Even numbers end in 0, 2, 4, 6 or 8.

  In a sum, an even number brings no leftover, and each odd number brings one. So just **count the odd numbers**.

  - An even count of them gives an even sum.
  - An odd count of them gives an odd sum.

  The sum or difference of two numbers is odd only when one is odd and the other is even.

  ### One even factor is enough

  In $7 \times 4$, every group of 4 is made of pairs, so the product is even. A product is odd only when **every** factor is odd.

  ### Back and forth

  Two flips of a card undo each other. After 37 flips, only the one leftover flip shows. A total behaves the same way: each odd number that you add flips its parity.

  ### Ruling things out

  Can five odd numbers add up to 40? Their sum is odd, so there is nothing to try.

  Parity can prove that something is **impossible**. To show that something is possible, you still need an example.
figure:
  type: panels
  altText: Five tiles in pairs with one left over, plus seven tiles in pairs with one left over, make twelve tiles in six pairs.
  between: [+, =]
  panels:
    - {type: grid, rows: ['##y', '##_'], legend: {y: yellow}, caption: 5}
    - {type: grid, rows: ['_###', 'y###'], legend: {y: yellow}, caption: 7}
    - {type: grid, rows: ['##y###', '##y###'], legend: {y: yellow}, caption: 12}
widget:
  type: numberJumps
  min: 0
  max: 24
  start: 0
  jumpSize: 4
  jumpCount: 2
  show: product
  adjustable: [start, jumpCount]
  challenge:
    prompt: Change the start and the number of jumps to land on 19. Must the start be odd or even?
    success: Only an odd start can work. Adding even numbers never changes whether a total is odd or even.
    end: 19
recognitionCues:
  - The problem says that a sum or product is odd or even, but hides the numbers.
  - Something flips between two states many times.
  - It asks which total is possible, or whether things split into two equal shares.
commonMistakes:
  - Using the sum rule for a product. Odd plus odd is even, but odd times odd is odd.
  - Forgetting that 0 is even.
  - Assuming that exactly half of a list is odd. From 1 through 9, five numbers are odd and four are even.
beginnerBody: |
  Put things in pairs. If none is left, the number is **even**. If one is left, it is **odd**.

  Even numbers end in 0, 2, 4, 6 or 8.

  Two odd numbers add up to an even number. Their leftovers make a pair.

  Flips pair up, too. Flip a card twice, and it is back.
beginnerFigure:
  type: scene
  altText: Six shoes make 3 pairs, so 6 is even. Seven shoes make 3 pairs with one left over, so 7 is odd.
  align: left
  rows:
    - [{text: 6 is even}]
    - [{group: [2 running-shoe], in: box, columns: 2, count: 3}]
    - [{text: 7 is odd}]
    - [{group: [2 running-shoe], in: box, columns: 2, count: 3}, running-shoe]
beginnerWidget:
  type: numberJumps
  min: 0
  max: 10
  start: 9
  jumpSize: -2
  challenge:
    prompt: Is 9 odd or even? Each jump takes away one pair. Take away all the pairs you can.
    success: You took 4 pairs, and 1 is left over. So 9 is odd.
    end: 1
beginnerRecognitionCues:
  - Two kids share, with nothing left over.
  - Something flips over again and again.
beginnerCommonMistakes:
  - Look at the last digit. 34 is even, even though 3 is odd.
  - Odd plus odd is not odd. Try 3 plus 3.
examples:
  - gradeBand: 1-2
    stem: Two friends open **two** of these boxes. They share those cookies equally. None is broken or left over. Which box stays shut?
    figure:
      type: scene
      altText: Three boxes with 5, 8 and 7 cookies.
      rows:
        - - {group: [5 cookie], in: box, columns: 2, caption: 5}
          - {group: [8 cookie], in: box, columns: 2, caption: 8}
          - {group: [7 cookie], in: box, columns: 2, caption: 7}
    steps:
      - text: Two equal shares need an even number. Look at the pairs. 8 has no leftover. 5 and 7 each have one.
      - text: Which two boxes make an even number?
        checkpoint:
          options:
            - {text: 5 and 8, feedback: The leftover cookie from 5 has no partner.}
            - {text: 8 and 7, feedback: The leftover cookie from 7 has no partner.}
            - {text: 5 and 7, correct: true, feedback: The two leftover cookies make a pair.}
      - text: They open the two odd boxes and get 6 cookies each. The box of **8** stays shut.
        figure:
          type: grid
          altText: Five cookies and seven cookies fit together into two equal rows of 6.
          rows: ['aaabbb', 'aabbbb']
          legend: {a: {object: cookie, fill: shade}, b: cookie}
          regions: ['AAABBB', 'AABBBB']
  - gradeBand: 3-5
    stem: Remi tosses 5 beanbags. Each one scores 3, 7 or 10 points, and her total is 34. How many of her beanbags score 7?
    steps:
      - text: Use parity to cut down the guessing. The scores 3 and 7 are odd, and the total 34 is even.
      - text: For the total to be even, how many of the 5 scores must be odd?
        checkpoint:
          options:
            - {text: '0, 2 or 4', correct: true, feedback: Odd scores must pair up to make an even total.}
            - {text: '1, 3 or 5', feedback: 'One leftover would have no partner, so the total would be odd.'}
      - text: With no odd scores she has 50. With two she has at least $30 + 3 + 3 = 36$. Both are too many, so four scores are odd and one is 10.
      - text: The four odd scores make 24, which is $7 + 7 + 7 + 3$. So **3 beanbags** score 7.
        figure:
          type: scene
          altText: The five scores are 10, 7, 7, 7 and 3, which make 34.
          rows: [[shade tile 10, 3 yellow tile 7, yellow tile 3, =, 34]]
  - gradeBand: 3-5
    stem: Bram fills in all 20 squares of this multiplication table. How many of his products are even?
    figure:
      type: grid
      altText: An empty table with rows 31, 44, 56 and 67, and columns 12, 23, 35, 78 and 89.
      rows: ['.....', '.....', '.....', '.....']
      cell: 40
      top: &columnLabels [12, 23, 35, 78, 89]
      left: &rowLabels [31, 44, 56, 67]
    steps:
      - text: There is no need to multiply. Odd products are rarer, so count those and subtract.
      - text: Which of these products is odd?
        checkpoint:
          options:
            - {text: $31 \times 12$, feedback: 'Odd plus even is odd, but one even factor makes a product even.'}
            - {text: $67 \times 35$, correct: true, feedback: A product is odd only when both factors are odd.}
            - {text: $56 \times 78$, feedback: Look at the last digits. Both factors are even.}
      - text: Two rows and three columns have odd labels. They cross in $2 \times 3 = 6$ squares, which hold the odd products.
        figure:
          type: grid
          altText: The six squares where rows 31 and 67 cross columns 23, 35 and 89 are shaded.
          rows: ['.##.#', '.....', '.....', '.##.#']
          cell: 40
          top: *columnLabels
          left: *rowLabels
      - text: The other $20 - 6 = 14$ products are even.
  - gradeBand: 6-8
    stem: Twenty apple trees stand in a row. Any three neighboring trees hold an even number of apples in all. The first tree holds 17 apples and the last holds 30. How many trees hold an odd number?
    steps:
      - text: Overlapping groups are easy to compare. Trees 1, 2, 3 and trees 2, 3, 4 both have even totals, and they share two trees.
        figure:
          type: barModel
          altText: Four trees, the first with 17 apples. The first three have an even total, and so do the last three.
          bars:
            - parts: [17, '', '', '?']
              braces: [{text: even, from: 0, to: 3, above: true}, {text: even, from: 1, to: 4}]
      - text: What do you know about the number on tree 4?
        checkpoint:
          options:
            - {text: It is 17, feedback: 'The two totals are both even, but they need not be equal.'}
            - {text: It is even, feedback: Swapping the odd 17 for an even number would flip the total to odd.}
            - {text: It is odd, correct: true, feedback: The tree that enters must match the parity of the tree that leaves.}
      - text: So the parities repeat every three trees. Tree 20 matches tree 2, which is therefore even. Tree 3 must be odd to pair with tree 1.
        figure:
          type: barModel
          altText: The first six trees are odd, even, odd, odd, even, odd.
          bars:
            - parts: [&oddTree {text: odd, fill: yellow}, even, *oddTree, *oddTree, even, *oddTree]
              braces: [{text: trees 1 to 3, from: 0, to: 3}, {text: trees 4 to 6, from: 3, to: 6}]
      - text: Six full blocks have 2 odd trees each, and tree 19 is odd too. That makes $6 \times 2 + 1 = 13$ trees.
  - gradeBand: 6-8
    stem: On six days, Lior swims 3, 8, 5, 7, 2 and 9 laps. A streak is one or more days in a row. How many streaks have an even number of laps in all?
    steps:
      - text: Instead of adding up every streak, keep a **running total** that starts at 0. Each streak is the difference of two totals. Days 2 through 4 give $23 - 3 = 20$.
        figure:
          type: table
          altText: The laps 3, 8, 5, 7, 2 and 9 give running totals of 0, 3, 11, 16, 23, 25 and 34.
          header: column
          rows:
            - [Laps, '', 3, 8, 5, 7, 2, 9]
            - [Total, 0, 3, 11, 16, 23, 25, 34]
      - text: When is the difference of two totals even?
        checkpoint:
          options:
            - {text: Only when both are even, feedback: 'Two odd totals work too, as 23 and 3 just did.'}
            - {text: When their parities match, correct: true, feedback: 'Either there are no leftovers, or the two leftovers cancel.'}
            - {text: When their parities differ, feedback: 'Then one leftover remains, as in $16 - 11 = 5$.'}
      - text: There are 3 ways to pick two of the three even totals. There are $3 + 2 + 1 = 6$ ways to pick two of the four odd totals.
        figure:
          type: scene
          altText: The even totals are 0, 16 and 34. The odd totals are 3, 11, 23 and 25.
          rows:
            - [{group: [shade tile 0, shade tile 16, shade tile 34], columns: 3, caption: Even}]
            - [{group: [yellow tile 3, yellow tile 11, yellow tile 23, yellow tile 25], columns: 4, caption: Odd}]
      - text: So $3 + 6 = 9$ streaks have an even number of laps.
