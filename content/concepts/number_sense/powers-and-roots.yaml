body: |
  A **power** multiplies copies of one number, the **base**. The small raised **exponent** counts the copies. So $4^2 = 4 \times 4$ counts the tiles in a square, and $4^3 = 4 \times 4 \times 4$ counts the blocks in a cube.

  ### Roots go backward

  A **square root** finds the side of a square: $\sqrt{49} = 7$. Numbers like 49, with whole roots, are **perfect squares**.

  Trap any other number between two of them. Since $49 < 55 < 64$, the root of 55 lies between 7 and 8. To test a closer guess, square it. **Perfect cubes**, like 8, 27 and 64, work the same way.

  ### From one square to the next

  A square of side $n$ grows by two strips and a corner, or $2n + 1$ tiles. So $11^2 = 10^2 + 21$, and the gaps keep widening.

  ### Why the exponent rules work

  Each rule just counts copies.

  - Three 2s times four more 2s: $2^3 \times 2^4 = 2^7$.
  - Dividing cancels copies: $2^7 \div 2^4 = 2^3$.
  - Four groups of three 2s: $(2^3)^4 = 2^{12}$.
  - Each 2 pairs with a 5: $2^3 \times 5^3 = 10^3$.

  A square root keeps half of the copies, so $\sqrt{2^{12}} = 2^6$. It also splits over a product: $\sqrt{9 \times 5} = 3\sqrt{5}$.

  In a perfect square, every prime's exponent is even. In a perfect cube, each is a multiple of 3.

  ### Make something match

  Do not work out huge powers. Rewrite them with the **same base**, as in $8^4 = 2^{12}$, or with the **same exponent**.

  In a sum, count the smaller power. Since $3^9 = 3 \times 3^8$, you get $3^8 + 3^9 = 4 \times 3^8$.
figure:
  type: panels
  altText: A square of 4 by 4 tiles holds 16. A cube of 4 by 4 by 4 blocks holds 64.
  panels:
    - {type: grid, rows: ['####', '####', '####', '####'], cell: 23, caption: 4² = 16}
    - {type: cubes, heights: [[4, 4, 4, 4], [4, 4, 4, 4], [4, 4, 4, 4], [4, 4, 4, 4]], unit: 22, caption: 4³ = 64}
widget:
  type: growingPattern
  pattern: square
  stage: 2
  maxStage: 9
  showRule: true
  challenge:
    prompt: The yellow tiles are new. Find the square that needs exactly 13 new tiles.
    success: Two strips of 6 and a corner turn $6^2$ into $7^2$. The gaps between squares are the odd numbers.
    stage: 7
recognitionCues:
  - Tiles form a full square, or blocks form a solid cube.
  - The powers are far too large to work out.
  - The bases are related, like 2, 4 and 8, or 3, 9 and 27.
commonMistakes:
  - Multiplying the base by the exponent. $5^3$ is 125, not 15.
  - Adding exponents in a sum. $2^5 + 2^5$ is $2^6$, not $2^{10}$.
  - Taking the root of the exponent. $\sqrt{3^{16}}$ is $3^8$, not $3^4$.
  - Splitting a root over a sum. $\sqrt{9 + 16}$ is 5, not 7.
examples:
  - gradeBand: 3-5
    stem: Mae sews square patches into the largest square quilt she can, and 6 patches are left. Her aunt gives her 11 more. Now she has exactly enough for the next larger square. How many patches did Mae start with?
    steps:
      - text: Look at the gap between the two squares. Growing the quilt takes $6 + 11 = 17$ patches, laid as two equal strips and one corner.
        figure:
          type: geometry
          altText: A square quilt with a new strip along the top, a new strip along the right side and one corner patch.
          frame: [-2, 0, 11, 9]
          shapes:
            - {rect: [0, 0, 8, 8], fill: shade, label: First quilt}
            - {rect: [0, 8, 8, 1], fill: cream}
            - {rect: [8, 0, 1, 8], fill: cream}
            - {rect: [8, 8, 1, 1], fill: yellow}
      - text: How many patches long is a side of the first quilt?
        checkpoint:
          options:
            - {text: '8', correct: true, feedback: 'Without the corner, two strips share 16 patches.'}
            - {text: '9', feedback: 'That is a strip and the corner, which is the side of the new quilt.'}
            - {text: '16', feedback: Those 16 patches run along two sides.}
      - text: The first quilt has $8^2 = 64$ patches.
        figure:
          type: grid
          altText: An 8 by 8 square with 17 new patches around two sides makes a 9 by 9 square.
          rows: ['ccccccccy', '########c', '########c', '########c', '########c', '########c', '########c', '########c', '########c']
          legend: {c: cream, y: yellow}
          cell: 21
      - text: With the leftovers, Mae started with $64 + 6 = 70$ patches.
  - gradeBand: 3-5
    stem: Idris has between 100 and 300 dice, and they stack into one solid cube. When he lays them flat in the largest filled square he can, more than 10 are left. Exactly how many are left?
    steps:
      - text: Perfect cubes are far apart, so list those first. Since $4^3 = 64$ and $7^3 = 343$, the edge of his cube is 5 or 6.
      - text: With $5^3 = 125$ dice, the largest square uses $11^2 = 121$. Only 4 are left, so the edge must be 6.
      - text: How many dice are in a cube with an edge of 6?
        checkpoint:
          options:
            - {text: '18', feedback: That is $6 \times 3$. The exponent tells you to multiply three 6s.}
            - {text: '36', feedback: That is just one of the 6 layers.}
            - {text: '216', correct: true, feedback: There are $6 \times 6 \times 6 = 216$ dice.}
      - text: Trap 216 between two squares. It is more than $14^2 = 196$ but less than $15^2 = 225$.
        figure:
          type: numberLine
          altText: 216 lies between 14 squared, which is 196, and 15 squared, which is 225.
          min: 194
          max: 227
          labels: [196, 216, 225]
          points: [{at: 196, text: 14²}, {at: 216, text: 6³}, {at: 225, text: 15²}]
      - text: So $216 - 196 = 20$ dice are left.
  - gradeBand: 6-8
    stem: A square picture has $8^5$ blue pixels, $4^7$ green pixels, $4^7$ white pixels and no others. How many pixels wide is it?
    steps:
      - text: Both 8 and 4 are made of 2s, so use base 2. Then $8^5 = (2^3)^5 = 2^{15}$ and $4^7 = (2^2)^7 = 2^{14}$.
      - text: How many pixels are green or white?
        checkpoint:
          options:
            - {text: '$2^{15}$', correct: true, feedback: 'Adding $2^{14}$ to itself doubles it, which gives one more factor of 2.'}
            - {text: '$2^{28}$', feedback: Exponents add when powers are multiplied. These are added.}
            - {text: '$8^7$', feedback: Doubling the base doubles all seven factors. The sum doubles just once.}
      - text: That matches the blue pixels, so the total doubles again, to $2^{15} + 2^{15} = 2^{16}$.
        figure:
          type: geometry
          altText: A square that is half blue, one quarter green and one quarter white.
          frame: [-1.5, 0, 5.5, 4]
          shapes:
            - {rect: [0, 0, 2, 4], fill: blue, label: Blue}
            - {rect: [2, 2, 2, 2], fill: green, label: Green}
            - {rect: [2, 0, 2, 2], fill: white, label: White}
      - text: The width is the square root, which keeps half of the 16 copies. The picture is $2^8 = 256$ pixels wide.
  - gradeBand: 6-8
    stem: Three locks have $2^{42}$, $5^{18}$ and $11^{12}$ possible codes. Which lock has the most?
    steps:
      - text: The bases are different primes, so they cannot be made to match. But 42, 18 and 12 are all multiples of 6, so each number is a sixth power.
      - text: Split the 42 copies of 2 into 6 equal groups. What is $2^{42}$ as a sixth power?
        checkpoint:
          options:
            - {text: $14^6$, feedback: 'A group of seven 2s is $2^7$, not $2 \times 7$.'}
            - {text: $64^6$, feedback: 'Since $64 = 2^6$, that uses only 36 copies.'}
            - {text: $128^6$, correct: true, feedback: Each group is $2^7 = 128$.}
      - text: In the same way, $5^{18} = (5^3)^6 = 125^6$ and $11^{12} = (11^2)^6 = 121^6$.
      - text: With equal exponents, the greatest base wins. The lock with $2^{42}$ codes has the most.
