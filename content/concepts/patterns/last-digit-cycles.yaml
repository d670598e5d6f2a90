body: |
  Keep multiplying by 2 and the numbers soon get huge: 2, 4, 8, 16, 32, 64, 128, 256, … But their **last digits** just go around a **cycle** of four: 2, 4, 8, 6. You can tell how a giant product ends without working it out.

  ### Why the other digits do not matter

  Split $34 \times 7$ into $30 \times 7$ and $4 \times 7$. The first part is whole tens, so only $4 \times 7 = 28$ decides the last digit.

  Each last digit decides the next. Once a digit comes back, everything after it repeats.

  ### Skip whole cycles

  The **power** $2^{23}$ means 23 twos multiplied together, and 23 is its **exponent**. Since $23 = 5 \times 4 + 3$, it makes five full turns and stops on the third digit, 8. With no remainder, you stop at the **end** of the cycle, on 6.

  ### Every ending has a cycle

  - Powers of 2 end in 2, 4, 8, 6.
  - Powers of 3 end in 3, 9, 7, 1.
  - Powers of 7 end in 7, 9, 3, 1.
  - Powers of 8 end in 8, 4, 2, 6.
  - Powers of 4 end in 4, 6, and powers of 9 in 9, 1.
  - The endings 0, 1, 5 and 6 never change.

  Other remainders cycle too. Divided by 5, the powers of 3 leave 3, 4, 2, 1.

  ### Combine and undo

  For a sum or product, find the last digit of each part first. In a product, you may trade factors that give the same ending. Since $7 \times 7 = 49$, two 7s act like one 9.

  Multiplying by 3, 7 or 9 sends every digit to a different ending, so you can go backward. If 3 times a number ends in 2, that number ends in 4.
figure:
  type: graph
  altText: A loop of four last digits. Multiplying by 2 leads from 2 to 4, to 8, to 6, and back to 2.
  directed: true
  nodes:
    a: {at: [0, 1], text: 2, fill: yellow}
    b: {at: [1.6, 1], text: 4}
    c: {at: [1.6, 0], text: 8}
    d: {at: [0, 0], text: 6}
  edges:
    - {from: a, to: b, text: × 2, bend: 0.15}
    - {from: b, to: c, text: × 2, bend: 0.15}
    - {from: c, to: d, text: × 2, bend: 0.15}
    - {from: d, to: a, text: × 2, bend: 0.15}
widget:
  type: remainderClock
  cycle: {powerBase: 7}
  max: 40
  challenge:
    prompt: The **exponent** tells how many 7s are multiplied. Find the largest exponent below 30 that makes the product end in 3.
    success: The ending 3 comes back every 4 steps, at 3, 7, 11, …, 27. All of these leave remainder 3 when divided by 4.
    count: 27
recognitionCues:
  - The question asks only for the “ones digit” or “last digit.”
  - A power or product is far too big to work out.
  - The same number is multiplied in again and again.
commonMistakes:
  - Giving the remainder as the answer. It only tells you where to look in the cycle.
  - Using the exponent's last digit. $2^{13}$ ends in 2, but $2^3$ ends in 8.
  - Choosing the first digit of the cycle when the remainder is 0.
examples:
  - gradeBand: 3-5
    stem: A wizard's vine has 3 leaves. Every night, the number of leaves is multiplied by 8. What is the ones digit of the number of leaves after 15 nights?
    steps:
      - text: Only the ones digit affects the next ones digit. Night 1 gives $3 \times 8 = 24$, so keep the 4. Night 2 gives $4 \times 8 = 32$, so keep the 2.
      - text: Night 3 gives 6, night 4 gives 8, and night 5 gives 4 again. So the cycle is 4, 2, 6, 8.
        figure:
          type: table
          altText: After nights 1 to 6, the ones digits are 4, 2, 6, 8, 4 and 2. The first four are highlighted.
          header: column
          rows:
            - [Night, 1, 2, 3, 4, 5, 6]
            - [Ends in, {text: 4, fill: cream}, {text: 2, fill: cream}, {text: 6, fill: cream}, {text: 8, fill: cream}, 4, 2]
      - text: Which night has the same ones digit as night 15?
        checkpoint:
          options:
            - {text: Night 3, correct: true, feedback: 'Go back 4 nights at a time: 15, 11, 7, 3.'}
            - {text: Night 4, feedback: 'Night 4 matches nights 8, 12 and 16. That is one too far.'}
            - {text: Night 5, feedback: 'Nights 5 and 15 are 10 apart, and 10 is not made of whole cycles of 4.'}
      - text: After 15 nights, the number of leaves ends in **6**.
  - gradeBand: 3-5
    stem: A giant cube is built from 79,507 sugar cubes, with no gaps. How many sugar cubes lie along one edge?
    steps:
      - text: You need three equal numbers that multiply to 79,507. The size of the product gives their tens digit, and its ending gives their ones digit.
      - text: Since $40 \times 40 \times 40 = 64{,}000$ and $50 \times 50 \times 50 = 125{,}000$, the edge is between 40 and 50.
      - text: The product ends in 7. What is the ones digit of the edge?
        checkpoint:
          options:
            - {text: '9', feedback: 'Adding three 9s ends in 7, but multiplying gives $9 \times 9 \times 9 = 729$.'}
            - {text: '7', feedback: 'Multiplying 7s gives the endings 7, 9, 3. Three of them end in 3.'}
            - {text: '3', correct: true, feedback: 'Three of them make $3 \times 3 \times 3 = 27$.'}
      - text: No other digit works. Even digits stay even, a 7 gives 3, and 1, 5 and 9 give themselves. An edge has **43** sugar cubes.
  - gradeBand: 6-8
    stem: On day 1, a video gets 18 views. Each day after that, it gets 18 times as many views as the day before. If this could go on for 35 days, what would be the last digit of the total number of views?
    steps:
      - text: The total is $18 + 18^2 + \dots + 18^{35}$. Only the 8 in 18 matters, so the terms end in 8, 4, 2, 6, over and over.
      - text: What do four days in a row do to the last digit of the total?
        checkpoint:
          options:
            - {text: They add 6 to it, feedback: 'That is just the fourth day. A total needs all four endings.'}
            - {text: They leave it alone, correct: true, feedback: 'Their endings add up to $8 + 4 + 2 + 6 = 20$, which is whole tens.'}
      - text: Since $35 = 8 \times 4 + 3$, eight whole cycles drop out. Only three days are left, and they end in 8, 4 and 2.
        figure:
          type: table
          altText: Each cycle from days 1 to 4 through days 29 to 32 has endings that total 20. Days 33 to 35 have the endings 8, 4 and 2.
          rows:
            - [Days, Endings, Sum]
            - [1 to 4, '8, 4, 2, 6', 20]
            - […, …, …]
            - [29 to 32, '8, 4, 2, 6', 20]
            - [33 to 35, '8, 4, 2', {text: 14, fill: yellow}]
      - text: Since $8 + 4 + 2 = 14$, the total ends in **4**.
  - gradeBand: 6-8
    stem: Priya multiplies some 2s and some 3s together. She uses from one to ten of each. How many of her 100 possible products end in 6?
    steps:
      - text: Each product is a power of 2 times a power of 3, so sort the powers by ending. Ten powers make two cycles and 2 more, so the first two endings come three times.
        figure:
          type: table
          altText: The powers of 2 end in 2, 4, 8 and 6. The powers of 3 end in 3, 9, 7 and 1. In both lists, these endings come 3, 3, 2 and 2 times.
          header: column
          rows:
            - [2s end in, 2, 4, 8, 6]
            - [3s end in, 3, 9, 7, 1]
            - [How often, {text: 3, fill: cream}, {text: 3, fill: cream}, {text: 2, fill: cream}, {text: 2, fill: cream}]
      - text: 'Each ending of the 2s has just one partner that makes a final 6: $2 \times 3$, $4 \times 9$, $8 \times 7$ and $6 \times 1$.'
      - text: Three powers of 2 end in 4, and three powers of 3 end in 9. How many products do they make?
        checkpoint:
          options:
            - {text: '3', feedback: She does not have to use as many 2s as 3s.}
            - {text: '6', feedback: 'She picks one power of each kind, so the choices multiply.'}
            - {text: '9', correct: true, feedback: Each of the three powers of 2 goes with each of the three powers of 3.}
      - text: Count the other cases the same way. In all, $9 + 9 + 4 + 4 = 26$ products end in 6.
  - gradeBand: 6-8
    stem: A printer lists the values of $1^1$, $2^2$, $3^3$, and so on up to $100^{100}$. How many of them end in 3?
    steps:
      - text: In $n^n$, the number $n$ has two jobs. Its last digit picks the cycle, and its remainder after dividing by 4 picks the spot. Only two cycles contain a 3.
        figure:
          type: table
          altText: For remainders 1, 2, 3 and 0, a base ending in 3 gives 3, 9, 7, 1, and a base ending in 7 gives 7, 9, 3, 1.
          header: both
          rows:
            - [Remainder, 1, 2, 3, 0]
            - [Ends in 3, {text: 3, fill: yellow}, 9, 7, 1]
            - [Ends in 7, 7, 9, {text: 3, fill: yellow}, 1]
      - text: After how many numbers do the last digit and the remainder first repeat together?
        checkpoint:
          options:
            - {text: '10', feedback: '3 and 13 have the same last digit, but their remainders are 3 and 1.'}
            - {text: '20', correct: true, feedback: It is the least common multiple of 10 and 4.}
            - {text: '40', feedback: 'They repeat sooner. Compare 3 and 23.'}
      - text: So check only 3, 7, 13 and 17. Their remainders are 3, 3, 1 and 1. The table shows that 7 and 13 work.
      - text: Each of the five blocks of 20 has two such numbers, so $5 \times 2 = 10$ values end in 3.
