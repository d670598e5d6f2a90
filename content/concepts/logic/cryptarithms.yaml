body: |
  In a **cryptarithm**, each letter hides one digit, the same one every time. Uncover them a column at a time. Here $7 + A$ ends in 2, so A is 5, and the carry makes B equal to $1 + 5 + 2 = 8$.

  ### Where to start

  - The **ones column** has no carry coming in. List the digits that fit, and test each in the next column.
  - If a sum of two numbers is longer than both, it starts with 1.
  - In a product, use the last digit, then estimate the size.
  - Rewrite a subtraction as an addition.

  ### Why carries give so much away

  Two digits and a carry make at most $9 + 9 + 1 = 19$. So when two numbers are added, every **carry** is 0 or 1. Three numbers can carry 2.

  Suppose the column $A + B$ shows A again below the line. Then A gained either nothing or a whole ten. So B is 0, or B is 9 with a carry coming in.

  If two columns add the same letters but end in different digits, their carries were different.

  ### Use place value

  The two-digit number AB is worth $10 \times A + B$. Added to its reverse, it makes $11 \times (A + B)$. Letters that stay together form a **block**: CAT is C hundreds plus the number AT.

  ### Hidden factors and digit sums

  Repeated letters give away factors, which leaves fewer numbers to test.

  - AAA is A times 111, and $111 = 3 \times 37$.
  - ABAB is AB times 101, as in $2323 = 23 \times 101$.
  - ABBA is $1001 \times A + 110 \times B$. Both parts are multiples of 11, since $1001 = 7 \times 11 \times 13$.

  Each carry trades 10 for 1, so it lowers the **digit sum** by 9. In $57 + 25 = 82$, digits totaling 19 become digits totaling 10.
figure:
  type: panels
  altText: A7 plus 2A equals B2, with the ones column highlighted. It becomes 57 plus 25 equals 82, with a carry of 1.
  between: arrow
  panels:
    - {type: columnArithmetic, operands: [A7, 2A], result: B2, carries: 1_, highlight: 1}
    - {type: columnArithmetic, operands: [(5)7, 2(5)], result: (8)2, carries: 1_}
widget:
  type: digitCards
  numbers: [247, 865]
  operation: add
  challenge:
    prompt: Swap cards to make the sum 725. Settle the ones column first.
    success: Only $7 + 8$ ends in 5. Its carry turns $5 + 6$ into 12, and that carry turns $2 + 4$ into 7.
    value: 725
recognitionCues:
  - Letters, stickers or boxes cover the digits of a correct calculation.
  - A number's digits are reversed, repeated or moved.
  - You are told the digit sum before and after adding or doubling.
commonMistakes:
  - Forgetting the carry from the column on the right.
  - Stopping at the first digit that fits. If $A + A$ ends in 4, then A can be 2 or 7.
  - Reading the number AB as $A \times B$.
  - Starting a number with 0, or giving two letters one digit when they must differ.
examples:
  - gradeBand: 3-5
    stem: In this addition, every B hides one digit and every E hides another. What number is BEE?
    figure:
      type: columnArithmetic
      altText: BEE plus BE equals 756.
      operands: [BEE, BE]
      result: 756
    steps:
      - text: Start with the ones, where no carry comes in. $E + E$ ends in 6. What could E be?
        checkpoint:
          options:
            - {text: Only 3, feedback: The column could also make 16 and carry the 1.}
            - {text: 3 or 8, correct: true, feedback: '$3 + 3 = 6$ and $8 + 8 = 16$ both end in 6.'}
            - {text: 3 or 6, feedback: '$6 + 6 = 12$, which ends in 2.'}
      - text: Try 3. The tens column needs $3 + 2 = 5$, so B would be 2. But $233 + 23 = 256$ is far too small. So E is 8.
        figure:
          type: columnArithmetic
          altText: B88 plus B8 equals 756, with a carry of 1 above the highlighted tens column.
          operands: [B88, B8]
          result: 756
          carries: 1_
          highlight: 2
      - text: The tens column must end in 5. What is B?
        checkpoint:
          options:
            - {text: '6', correct: true, feedback: 'With the carry, $1 + 8 + 6 = 15$.'}
            - {text: '7', feedback: 'That forgets the carry. The column would make $1 + 8 + 7 = 16$.'}
      - text: The hundreds column works too, since $1 + 6 = 7$. BEE is **688**.
        figure:
          type: columnArithmetic
          altText: 688 plus 68 equals 756, with carries into the tens and the hundreds.
          operands: [688, 68]
          result: 756
          carries: 11_
  - gradeBand: 3-5
    stem: A cat has nine lives, and nine ATs make a CAT. The letters C, A and T hide three different digits, and none is 0. What number is CAT?
    figure:
      type: columnArithmetic
      altText: AT times 9 equals CAT.
      operator: x
      operands: [AT, 9]
      result: CAT
    steps:
      - text: The letters AT stay together, so treat them as one number. CAT is C hundreds and one AT. It is also nine ATs.
        figure:
          type: barModel
          altText: A bar of nine ATs is as long as a bar made of C hundreds and one AT.
          bars:
            - {parts: [{text: AT, count: 8, fill: shade}, {text: AT, fill: yellow}]}
            - {parts: [{text: C hundreds, size: 8, fill: blue}, {text: AT, fill: yellow}]}
      - text: How many ATs make exactly C hundreds?
        checkpoint:
          options:
            - {text: '8', correct: true, feedback: Take one AT off the end of each bar.}
            - {text: '9', feedback: 'Nine ATs make all of CAT, with its own AT included.'}
            - {text: '10', feedback: 'The AT inside CAT is one of the nine, so take it away instead of adding it.'}
      - text: 'Eight ATs must make whole hundreds. Only three two-digit numbers do that: $8 \times 25 = 200$, $8 \times 50 = 400$ and $8 \times 75 = 600$.'
      - text: So CAT is 225, 450 or 675. The first repeats a digit, and the second has a 0. CAT is **675**.
        figure:
          type: columnArithmetic
          altText: 75 times 9 equals 675.
          operator: x
          operands: [75, 9]
          result: 675
  - gradeBand: 6-8
    stem: A lighthouse keeper writes this correct addition. Different letters are different digits, and no number starts with 0. What number is SEA?
    figure:
      type: columnArithmetic
      altText: SEA plus EYE equals EYES.
      operands: [SEA, EYE]
      result: EYES
    steps:
      - text: The ones column has three unknown letters, so start on the left. Two three-digit numbers total less than 2000, so $E = 1$.
        figure:
          type: columnArithmetic
          altText: S1A plus 1Y1 equals 1Y1S, with the tens column highlighted.
          operands: [S1A, 1Y1]
          result: 1Y1S
          highlight: 2
      - text: The tens column adds Y to 1 and shows 1 again. From this column alone, what could Y be?
        checkpoint:
          options:
            - {text: Only 0, feedback: 'A carry might come in from the ones, and $1 + 1 + 9 = 11$ also ends in 1.'}
            - {text: 0 or 5, feedback: 'With 5, the column would make 6 or 7.'}
            - {text: 0 or 9, correct: true, feedback: 'It is 0 with no carry coming in, or 9 with one.'}
      - text: If Y were 9, the hundreds column would have to make 19. It makes at most $1 + 9 + 1 = 11$, so $Y = 0$. The tens then carry nothing, so $S + 1 = 10$ and $S = 9$.
        figure:
          type: columnArithmetic
          altText: 91A plus 101 equals 1019, with the ones column highlighted.
          operands: [91A, 101]
          result: 1019
          highlight: 1
      - text: The ones column is now $A + 1 = 9$, so $A = 8$. SEA is **918**, and $918 + 101 = 1019$.
        figure:
          type: columnArithmetic
          altText: 918 plus 101 equals 1019.
          operands: [918, 101]
          result: 1019
  - gradeBand: 6-8
    stem: TAP and PAT are three-digit numbers. TAP is a multiple of 18, and it is greater than PAT by a multiple of 7. What number is TAP?
    steps:
      - text: There are no columns to read, so use place value. TAP is $100T + 10A + P$, and PAT is $100P + 10A + T$.
      - text: What is TAP minus PAT?
        checkpoint:
          options:
            - {text: $9(T - P)$, feedback: That is for two-digit numbers. Here T moves from the hundreds to the ones.}
            - {text: $99(T - P)$, correct: true, feedback: 'The tens cancel, leaving $99T - 99P$.'}
            - {text: $100(T - P)$, feedback: That counts only the hundreds. The ones digits trade places too.}
      - text: The prime 7 does not divide 99, so it must divide $T - P$. Neither number starts with 0, so T and P are 8 and 1, or 9 and 2.
      - text: A multiple of 18 is even, so $P = 2$ and $T = 9$. Its digits also add to a multiple of 9, and only $9 + 7 + 2 = 18$ fits.
      - text: 'TAP is **972**. Check: $972 - 279 = 693$, and $693 = 7 \times 99$.'
        figure:
          type: columnArithmetic
          altText: 972 minus 279 equals 693.
          operator: '-'
          operands: [972, 279]
          result: 693
