body: |
  A **prime**, such as 2, 3, 5, 7 or 11, has exactly two factors: 1 and itself. Keep splitting a number in a **factor tree** until only primes remain. However you start, 60 ends in the same **prime factorization**, $2 \times 2 \times 3 \times 5$.

  ### Count the copies

  Multiplying numbers just pools their primes. So $6 \times 10$ and $4 \times 15$ are equal because each has two 2s, one 3 and one 5.

  To split a product into factors, share out its primes. To make two **equal** products, each prime must be shared evenly.

  ### Why primes reveal every factor

  A factor and its partner could start a tree, and every tree ends in the same primes. So a factor can use **only the primes that the number has**. For 60, the factor 12 uses 2, 2 and 3. But 8 needs a third 2, and 14 needs a 7.

  ### How many factors?

  A raised **exponent** counts copies: $60 = 2^2 \times 3^1 \times 5^1$. To build a factor, take zero, one or two 2s. Then take the 3 or not, and the 5 or not. That gives $3 \times 2 \times 2 = 12$ factors.

  So **add 1 to each exponent and multiply**. For square factors, allow only even exponents. For cubes, allow 0, 3, 6 and so on.

  ### Long products

  Count one prime at a time. In $10!$, the product of 1 through 10, five numbers bring a 2. Both 4 and 8 bring a second, and 8 brings a third: $5 + 2 + 1 = 8$ copies.

  Each 2 paired with a 5 makes 10, adding one zero at the end.
figure:
  type: panels
  altText: Two factor trees for 60. One starts with 6 and 10, and the other with 4 and 15. Both end in 2, 2, 3 and 5.
  panels:
    - type: tree
      root: [60, [6, {text: 2, fill: yellow}, {text: 3, fill: yellow}], [10, {text: 2, fill: yellow}, {text: 5, fill: yellow}]]
    - type: tree
      root: [60, [4, {text: 2, fill: yellow}, {text: 2, fill: yellow}], [15, {text: 3, fill: yellow}, {text: 5, fill: yellow}]]
widget:
  type: factorTree
  numbers: [72]
  showDivisorCount: true
  challenge:
    prompt: How many 2s are hiding in 72? Split it until only primes are left.
    success: Every tree for 72 ends in three 2s and two 3s. A factor takes zero to three 2s and zero to two 3s, so there are $4 \times 3 = 12$ factors.
    complete: true
recognitionCues:
  - You know a large product and must find the numbers that made it.
  - Two products must be equal, or one must divide the other.
  - The problem asks how many factors a number has, or how many zeros end it.
commonMistakes:
  - Calling 1 a prime, or forgetting that 2 is prime.
  - Stopping at a number that only looks prime. $51 = 3 \times 17$ and $91 = 7 \times 13$.
  - Forgetting the choice of zero copies when you count factors.
  - Counting one 5 in 25. It brings two.
examples:
  - gradeBand: 3-5
    stem: Three cousins are all younger than 13. The product of their ages is 350. What is the sum of their ages?
    steps:
      - text: The three ages must share out the primes of 350, so find those first. They are 2, 5, 5 and 7.
        figure:
          type: tree
          altText: 350 splits into 35 and 10, which split into 5 and 7, and 2 and 5.
          root: [350, [35, {text: 5, fill: yellow}, {text: 7, fill: yellow}], [10, {text: 2, fill: yellow}, {text: 5, fill: yellow}]]
      - text: No cousin can take two of 5, 5 and 7, because even $5 \times 5 = 25$ is too old. So each cousin takes one of them.
      - text: Where does the 2 go?
        checkpoint:
          options:
            - {text: With a 5, correct: true, feedback: That cousin is $2 \times 5 = 10$.}
            - {text: With the 7, feedback: 'Primes multiply, so that cousin would be 14.'}
            - {text: By itself, feedback: That would need a fourth cousin.}
      - text: The cousins are 5, 7 and 10. The sum of their ages is $5 + 7 + 10 = 22$.
        figure:
          type: scene
          altText: The primes in three boxes. One holds 5, one holds 7, and one holds 2 and 5.
          rows:
            - - {group: [yellow circle 5], in: box, caption: Age 5}
              - {group: [yellow circle 7], in: box, caption: Age 7}
              - {group: [yellow circle 2, yellow circle 5], in: box, columns: 2, caption: Age 10}
  - gradeBand: 3-5
    stem: What number goes in the box? $$21 \times 10 \times \square = 28 \times 45$$
    steps:
      - text: Equal products have exactly the same primes. So split the numbers instead of multiplying them.
        figure:
          type: scene
          altText: On the left side, 21 is 3 times 7 and 10 is 2 times 5. On the right side, 28 is 2 times 2 times 7 and 45 is 3 times 3 times 5.
          rows:
            - &leftPrimes
              - {group: [white circle 3, white circle 7], in: loop, columns: 2, caption: 21}
              - {group: [white circle 2, white circle 5], in: loop, columns: 2, caption: 10}
              - '?'
            - - =
              - {group: [2 white circle 2, white circle 7], in: loop, columns: 3, caption: 28}
              - {group: [2 white circle 3, white circle 5], in: loop, columns: 3, caption: 45}
      - text: Match the primes of 21 and 10 with those of 28 and 45. Which are left without a match?
        checkpoint:
          options:
            - {text: None, feedback: 'Both sides use 2, 3, 5 and 7, but the number of copies matters too.'}
            - {text: Only a 2, feedback: Count the 3s as well. There are two in 45.}
            - {text: A 2 and a 3, correct: true, feedback: 'The right side has two of each, and the left has only one of each.'}
      - text: The box must supply both missing primes. It holds $2 \times 3 = 6$.
        figure:
          type: scene
          altText: One 2 in 28 and one 3 in 45 are marked as having no match.
          rows:
            - *leftPrimes
            - - =
              - {group: [white circle 2, yellow square 2, white circle 7], in: loop, columns: 3, caption: 28}
              - {group: [white circle 3, yellow square 3, white circle 5], in: loop, columns: 3, caption: 45}
  - gradeBand: 6-8
    stem: A printer splits 1,800 flyers into equal stacks. The number of flyers in a stack is a multiple of 6, and the number of stacks is a multiple of 5. How many stack sizes are possible?
    steps:
      - text: The stack size and the number of stacks share out the primes of $1{,}800 = 2^3 \times 3^2 \times 5^2$. Decide how many copies of each prime go into the size.
      - text: A multiple of 6 needs at least one 2 and one 3. So the size takes one, two or three 2s, and one or two 3s.
        figure:
          type: table
          altText: The size can take 1, 2 or 3 copies of 2, and 1 or 2 copies of 3. The copies of 5 are unknown.
          rows:
            - [Prime, Copies, Choices]
            - [2, '1, 2, 3', 3]
            - [3, '1, 2', 2]
            - [5, {text: '?', fill: yellow}, {text: '?', fill: yellow}]
      - text: How many 5s can the size take?
        checkpoint:
          options:
            - {text: Zero or one, correct: true, feedback: At least one of the two 5s must remain for the number of stacks.}
            - {text: Exactly one, feedback: The size may take none. Both 5s then go to the number of stacks.}
            - {text: 'Zero, one or two', feedback: 'If it takes both, the number of stacks is not a multiple of 5.'}
      - text: The three choices are independent, so there are $3 \times 2 \times 2 = 12$ stack sizes.
        figure:
          type: table
          altText: There are 3 choices for the 2s, 2 choices for the 3s and 2 choices for the 5s.
          rows:
            - [Prime, Copies, Choices]
            - [2, '1, 2, 3', 3]
            - [3, '1, 2', 2]
            - [5, {text: '0, 1', fill: yellow}, {text: 2, fill: yellow}]
  - gradeBand: 6-8
    stem: A computer multiplies the whole numbers from 1 through 25. Then it divides by 24 again and again, for as long as the result is a whole number. How many divisions does it make?
    steps:
      - text: Since $24 = 2^3 \times 3$, each division removes three 2s and one 3. Count the supply of each prime and see which runs out first.
      - text: Twelve of the numbers are even. The 6 multiples of 4 bring a second 2, the 3 multiples of 8 a third, and 16 a fourth. That is $12 + 6 + 3 + 1 = 22$ copies.
        figure:
          type: grid
          altText: A stack of 2s stands over each even number from 2 to 24. From the bottom, the layers hold 12, 6, 3 and 1.
          rows: ['_______t____', '___t___t___t', '_t_t_t_t_t_t', 'tttttttttttt']
          legend: {t: {text: 2, fill: yellow}}
          bottom: [2, 4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24]
          right: [1, 3, 6, 12]
      - text: How many 3s does the product have?
        checkpoint:
          options:
            - {text: '8', feedback: 'There are 8 multiples of 3, but some bring a second 3.'}
            - {text: '9', feedback: 'The number 9 brings a second 3, and so does 18.'}
            - {text: '10', correct: true, feedback: 'Eight multiples of 3 bring one each, and 9 and 18 each bring a second.'}
      - text: The 3s would last for 10 divisions. The 2s go three at a time, and $22 = 7 \times 3 + 1$. So the computer makes **7 divisions**.
