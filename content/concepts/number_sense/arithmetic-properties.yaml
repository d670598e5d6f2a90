body: |
  Look before you calculate. In $6 \times 13 + 6 \times 7$, both products have a **common factor** of 6. Push their two rectangles together, and one easy product remains: $6 \times 20 = 120$.

  ### What goes first

  Parentheses come first, then any powers. Next multiply and divide, and last add and subtract, each from left to right. So $2 + 3 \times 4 = 14$.

  ### Regroup into friendly numbers

  You may add in any order, or multiply in any order. So pair numbers that make something round, like 25 and 4:

  $$25 \times 9 \times 4 = 100 \times 9$$

  A number keeps its minus sign when it moves. And taking away $8 - 3$ means taking 8 and giving 3 back:

  $$20 - (8 - 3) = 20 - 8 + 3$$

  ### Why a factor pulls out

  Thirteen sixes and seven sixes are twenty sixes. This is the **distributive property**. It also splits a hard product: 99 sevens are $700 - 7$.

  It compares products too. Since $41 \times 58$ has one more group than $40 \times 58$, it is 58 greater.

  A common factor may be hiding: five 12s are ten 6s. Divisions by the same number join too:

  $$11 \div 3 + 4 \div 3 = 15 \div 3$$

  ### A sum times a sum

  Cutting a rectangle both ways shows that **every part multiplies every part**. So $(10 + 2) \times (10 + 3)$ has four pieces: 100, 30, 20 and 6.

  A multiplication table is such a rectangle. To total its products, add the row labels, add the column labels, and multiply the two sums.
figure:
  type: geometry
  altText: A 6 by 13 rectangle and a 6 by 7 rectangle join to make one rectangle that is 6 by 20.
  shapes:
    - {rect: [0, 0, 13, 6], fill: shade, label: 6 × 13}
    - {rect: [13, 0, 7, 6], fill: yellow, label: 6 × 7}
    - {length: [[0, 0], [0, 6]], label: 6, side: w}
    - {length: [[0, 6], [13, 6]], label: 13, side: n}
    - {length: [[13, 6], [20, 6]], label: 7, side: n}
    - {dimension: [[0, 0], [20, 0]], label: 20, side: s}
widget:
  type: areaModel
  rows: 12
  columns: 14
  maxRows: 12
  maxColumns: 14
  rowSplit: 7
  columnSplit: 8
  adjustable: [rowSplit, columnSplit]
  challenge:
    prompt: Make $12 \times 14$ easy. Move both cuts until the purple piece holds exactly 100 squares.
    success: The total is 168 wherever you cut, so choose the cuts that give easy pieces, like $100 + 40 + 20 + 8$.
    rowSplit: 10
    columnSplit: 10
recognitionCues:
  - The calculation looks far too long to do by hand.
  - The same number, or its double, appears in several products.
  - Numbers are close to 100, or pair up to make 10, 100 or 1,000.
  - The problem asks only how much a result changes.
commonMistakes:
  - Adding before multiplying when there are no parentheses.
  - Losing a lone copy. $8 \times 19 + 8$ is 20 eights, not 19.
  - Multiplying only the first part of a sum. In $5 \times (20 + 3)$, the 3 is multiplied too.
examples:
  - gradeBand: 3-5
    stem: A bakery fills 35 small trays with 24 rolls each and 32 large trays with 48 rolls each. Another 24 rolls go in the window. How many rolls are there in all?
    steps:
      - text: The total is $35 \times 24 + 32 \times 48 + 24$. Before multiplying, look for a common factor. Since $48 = 2 \times 24$, everything can be counted in 24s.
      - text: How many 24s do the 32 large trays hold?
        checkpoint:
          options:
            - {text: '16', feedback: 'A large tray holds more than a small one, so double instead of halving.'}
            - {text: '32', feedback: Each large tray holds two groups of 24.}
            - {text: '64', correct: true, feedback: 'Doubling one factor and halving the other keeps the product the same: $32 \times 48 = 64 \times 24$.'}
      - text: The rolls in the window are one more group. That makes $35 + 64 + 1 = 100$ groups of 24.
        figure:
          type: table
          altText: The small trays hold 35 groups of 24, the large trays 64 and the window 1.
          rows:
            - [Where, Rolls, 24s]
            - [Small, 35 × 24, {text: 35, fill: cream}]
            - [Large, 32 × 48, {text: 64, fill: cream}]
            - [Window, 24, {text: 1, fill: cream}]
      - text: There are $100 \times 24 = 2{,}400$ rolls.
  - gradeBand: 3-5
    stem: Jude multiplies two secret numbers that add up to 45. Mira makes each of his numbers 2 bigger and then multiplies. How much greater is her product than his?
    steps:
      - text: Draw a product as a rectangle. Mira's holds all of Jude's, plus two strips and a corner. Only those new pieces matter.
        figure:
          type: geometry
          altText: Jude's rectangle has a strip 2 wide along its top, another along its right side, and a small corner square.
          shapes:
            - &oldProduct {rect: [0, 0, 11, 6], fill: shade, label: Jude's product}
            - &topStrip {rect: [0, 6, 11, 2], fill: cream}
            - &sideStrip {rect: [11, 0, 2, 6], fill: cream}
            - {rect: [11, 6, 2, 2], fill: yellow}
            - &stripHeight {length: [[0, 6], [0, 8]], label: 2, side: w}
            - &stripWidth {length: [[11, 0], [13, 0]], label: 2, side: s}
      - text: Both strips are 2 wide, and their lengths are the secret numbers. How much do they hold together?
        checkpoint:
          options:
            - {text: '47', feedback: 'Each strip is 2 times its length, not 2 more than it.'}
            - {text: '90', correct: true, feedback: 'End to end, they make one strip of $2 \times 45$.'}
            - {text: We cannot tell, feedback: 'They share the factor 2, so you need only the sum of their lengths.'}
      - text: The corner belongs to neither strip. It adds $2 \times 2 = 4$.
        figure:
          type: geometry
          altText: The same rectangle, with the corner square marked 4.
          shapes:
            - *oldProduct
            - *topStrip
            - *sideStrip
            - {rect: [11, 6, 2, 2], fill: yellow, label: 4}
            - *stripHeight
            - *stripWidth
      - text: Mira's product is $90 + 4 = 94$ greater.
  - gradeBand: 6-8
    stem: What is the result when this number is divided by 17? $$68 \times 47 - (34 \times 90 - 34)$$
    steps:
      - text: Every term hides a 34, so count 34s instead of multiplying. The first term is $68 \times 47 = 34 \times 94$.
      - text: How many 34s does the whole expression hold?
        checkpoint:
          options:
            - {text: $94 - 90 + 1$, correct: true, feedback: 'The parentheses hold only 89 of them, so one fewer than 90 is taken away.'}
            - {text: $94 - 90 - 1$, feedback: The minus sign before the parentheses flips the sign inside.}
            - {text: $94 - 90$, feedback: 'The lone 34 is $34 \times 1$, so it counts as one copy.'}
      - text: So the number is $34 \times 5$. To divide a product, divide just one factor, and $34 \div 17 = 2$.
      - text: The result is $2 \times 5 = 10$.
  - gradeBand: 6-8
    stem: A print shop makes one poster in every size that pairs a width of 12, 15 or 23 inches with one of three heights. Two of the heights are 7 and 13 inches. The nine posters cover 1,550 square inches in all. What is the third height?
    steps:
      - text: Every width meets every height exactly once. So the nine posters fit together into one big rectangle.
        figure:
          type: geometry
          altText: Nine posters form a rectangle. Its columns are 12, 15 and 23 wide, and its rows are 7, 13 and an unknown height.
          shapes:
            - {rect: [0, 11, 50, 20], fill: shade}
            - {rect: [0, 0, 50, 11], fill: cream}
            - {line: [[12, 0], [12, 31]]}
            - {line: [[27, 0], [27, 31]]}
            - {line: [[0, 24], [50, 24]]}
            - {length: [[0, 31], [12, 31]], label: 12, side: n}
            - {length: [[12, 31], [27, 31]], label: 15, side: n}
            - {length: [[27, 31], [50, 31]], label: 23, side: n}
            - {length: [[0, 24], [0, 31]], label: 7, side: w}
            - {length: [[0, 11], [0, 24]], label: 13, side: w}
            - {length: [[0, 0], [0, 11]], label: '?', side: w}
      - text: Nine products have become one. The rectangle is $12 + 15 + 23 = 50$ inches wide, and $1{,}550 \div 50 = 31$.
      - text: What does the 31 measure?
        checkpoint:
          options:
            - {text: The third height, feedback: 'The area 1,550 covers all three rows, not just the last.'}
            - {text: The sum of the heights, correct: true, feedback: The total is the sum of the widths times the sum of the heights.}
      - text: The third height is $31 - 7 - 13 = 11$ inches.
