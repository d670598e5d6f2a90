body: |
  A rectangle with sides $x + 3$ and $x + 2$ splits into four pieces, so $(x + 3)(x + 2)$ equals $x^2 + 5x + 6$. Going from the sides to the pieces is **expanding**. Going from the pieces back to the sides is **factoring**.

  ### Why every part meets every part

  Each part of the width makes a piece with each part of the height. So $(a + b)(c + d)$ is $ac + ad + bc + bd$. In a square, two pieces match:

  $$\begin{aligned} (a + b)^2 &= a^2 + 2ab + b^2 \\ (a - b)^2 &= a^2 - 2ab + b^2 \end{aligned}$$

  A square with side $a + b + c$ has nine pieces: $a^2$, $b^2$, $c^2$, and two each of $ab$, $bc$ and $ca$. With three factors, expand two of them, then multiply every piece by the third.

  Expanding can make a letter cancel. Since $x(x + 5)$ is $x^2 + 5x$, it is always 6 less than $(x + 3)(x + 2)$.

  ### Finding the sides

  To factor $x^2 + 7x + 10$, find two numbers with **product** 10 and **sum** 7. They are 2 and 5, which gives $(x + 2)(x + 5)$. If a product equals 0, one of its factors must be 0.

  ### The difference of squares

  $$a^2 - b^2 = (a + b)(a - b)$$

  Expand the right side, and $ab$ cancels $-ab$. So $26^2 - 24^2 = 50 \times 2$.

  It works backward too: $27 \times 33 = 30^2 - 3^2$. Making one side of a square 3 longer and the other 3 shorter always loses an area of 9.

  ### Whole-number puzzles

  A product is useful because a number has few **factor pairs**. If $a^2 - b^2 = 15$ for positive whole numbers, then $a + b$ and $a - b$ are 15 and 1, or 5 and 3. That gives $8^2 - 7^2$ and $4^2 - 1^2$.

  The factors $a + b$ and $a - b$ differ by $2b$, so they are both even or both odd.
figure:
  type: geometry
  altText: A rectangle x plus 3 wide and x plus 2 tall, split into pieces of area x squared, 3x, 2x and 6.
  shapes:
    - {rect: [0, 2, 4.5, 4.5], fill: shade, label: x²}
    - {rect: [4.5, 2, 3, 4.5], fill: light, label: 3x}
    - {rect: [0, 0, 4.5, 2], fill: light, label: 2x}
    - {rect: [4.5, 0, 3, 2], fill: yellow, label: 6}
    - {text: x, at: [2.25, 6.5], side: n}
    - {text: 3, at: [6, 6.5], side: n}
    - {text: x, at: [0, 4.25], side: w}
    - {text: 2, at: [0, 1], side: w}
widget:
  type: squareDifference
  side: 6
  cut: 2
  challenge:
    prompt: Choose a square and a cut that leave 39 tiles, then move the yellow piece to make a rectangle. It helps that $39 = 13 \times 3$.
    success: The rectangle's sides are the sum $8 + 5 = 13$ and the difference $8 - 5 = 3$. So $8^2 - 5^2 = 13 \times 3$.
    area: 39
    rearranged: true
recognitionCues:
  - One square is subtracted from another, or a number is just below a perfect square.
  - Two factors are equally far from a round number, like 48 and 52.
  - The sides of a rectangle or a box change, and you know how the area or volume changes.
commonMistakes:
  - Writing $(a + b)^2$ as $a^2 + b^2$. That leaves out the two $ab$ pieces.
  - Confusing $a^2 - b^2$ with $(a - b)^2$.
  - Stopping too soon. A factor may be another difference of squares.
  - Keeping a solution that makes a length negative or a count fractional.
examples:
  - gradeBand: 6-8
    stem: A rectangular mosaic uses exactly 3,551 one-inch square tiles, and both of its sides are longer than 1 inch. What is its perimeter?
    steps:
      - text: 'The sides are a factor pair of 3,551. Testing primes would be slow, so look for a square just above it: $3551 = 3600 - 49$.'
        figure:
          type: geometry
          altText: A square with side 60 has a square with side 7 missing from its top right corner. The strip beside the missing corner is yellow.
          shapes:
            - {rect: [0, 0, 60, 53], fill: shade}
            - {rect: [53, 53, 7, 7], fill: none, dashed: true, color: gray}
            - {rect: [0, 53, 53, 7], fill: yellow}
            - {text: 7, at: [56.5, 60], side: n}
            - {text: 7, at: [60, 56.5], side: e}
            - {dimension: [[0, 0], [60, 0]], label: 60, side: s}
            - {dimension: [[0, 0], [0, 60]], label: 60, side: w}
      - text: Both 3,600 and 49 are squares. How does their difference factor?
        checkpoint:
          options:
            - {text: $53 \times 53$, feedback: That is $(60 - 7)^2$. One factor must be the sum.}
            - {text: $109 \times 11$, feedback: 'Add and subtract 7, the square root of 49.'}
            - {text: $67 \times 53$, correct: true, feedback: It is $(60 + 7)(60 - 7)$.}
      - text: Moving the yellow strip to the side makes that rectangle. Both 67 and 53 are prime, so no other is possible.
        figure:
          type: geometry
          altText: The yellow strip has moved from the top to the right side, making a rectangle 67 wide and 53 tall.
          shapes:
            - {rect: [0, 53, 53, 7], fill: none, dashed: true, color: gray}
            - {rect: [0, 0, 60, 53], fill: shade}
            - {rect: [60, 0, 7, 53], fill: yellow}
            - {dimension: [[0, 0], [67, 0]], label: 67, side: s}
            - {dimension: [[0, 0], [0, 53]], label: 53, side: w}
      - text: The perimeter is $2 \times (67 + 53) = 240$ inches.
  - gradeBand: 6-8
    stem: Odile makes her square garden 6 feet longer and 4 feet wider. This exactly doubles its area. How long was a side of the square?
    figure:
      type: geometry
      altText: A square with side x, extended by 6 to the right and by 4 downward.
      shapes:
        - {rect: [0, 0, 18, 16], fill: light}
        - {rect: [0, 4, 12, 12], fill: shade}
        - &topSide {text: x, at: [6, 16], side: n}
        - &addedLength {text: 6, at: [15, 16], side: n}
        - &leftSide {text: x, at: [0, 10], side: w}
        - &addedWidth {text: 4, at: [0, 2], side: w}
    steps:
      - text: To compare the two areas, call the old side $x$ and expand the new area. What is $(x + 6)(x + 4)$?
        checkpoint:
          options:
            - {text: $x^2 + 24$, feedback: That is only the old square and the far corner. Two strips are missing.}
            - {text: $x^2 + 10x + 24$, correct: true, feedback: 'The four pieces are $x^2$, $6x$, $4x$ and 24.'}
            - {text: $x^2 + 10x$, feedback: The two strips leave a 6 by 4 corner to fill.}
      - text: This must equal $2x^2$. Gather everything on one side, so that a product will equal 0. You get $x^2 - 10x - 24 = 0$.
        figure:
          type: geometry
          altText: The new garden is split into pieces of area x squared, 6x, 4x and 24.
          shapes:
            - {rect: [0, 4, 12, 12], fill: shade, label: x²}
            - {rect: [12, 4, 6, 12], fill: light, label: 6x}
            - {rect: [0, 0, 12, 4], fill: light, label: 4x}
            - {rect: [12, 0, 6, 4], fill: yellow, label: 24}
            - *topSide
            - *addedLength
            - *leftSide
            - *addedWidth
      - text: Which two numbers have product $-24$ and sum $-10$?
        checkpoint:
          options:
            - {text: $-12$ and $2$, correct: true, feedback: So $(x - 12)(x + 2) = 0$.}
            - {text: $-6$ and $-4$, feedback: 'The sum is right, but two negatives have a positive product.'}
            - {text: $12$ and $-2$, feedback: 'The product is right, but the sum is positive 10.'}
      - text: One factor must be 0, so $x$ is 12 or $-2$. A length cannot be negative, so the side was **12 feet**.
  - gradeBand: 6-8
    stem: The drones in a light show fly in a solid square, with as many rows as columns. Then 84 more join them, and together they form a larger solid square. What is the greatest number of drones there could have been at first?
    steps:
      - text: With $b$ rows before and $a$ rows after, $a^2 - b^2 = 84$. Factor it as $(a + b)(a - b) = 84$, so that only the factor pairs of 84 need checking.
      - text: Which pair can be the sum and the difference of two whole numbers?
        checkpoint:
          options:
            - {text: 84 and 1, feedback: 'Then $a$, which is halfway between them, would be 42.5.'}
            - {text: 42 and 2, correct: true, feedback: 'Both are even, so the number halfway between them is whole: $a = 22$.'}
            - {text: 12 and 7, feedback: 'One is even and one is odd, so $a$ would be 9.5.'}
      - text: The factors must be both odd or both even, and two odd numbers cannot make 84. The only other even pair is 14 and 6. In each pair, $b$ is half the gap between the factors.
        figure:
          type: table
          altText: A sum of 42 and a difference of 2 give a equal to 22 and b equal to 20. A sum of 14 and a difference of 6 give 10 and 4.
          rows:
            - [a + b, a − b, a, b]
            - [42, 2, 22, {text: 20, fill: yellow}]
            - [14, 6, 10, 4]
      - text: The greater choice is $b = 20$, so there could have been $20^2 = 400$ drones.
