body: |
  An **inequality** gives a limit, or **bound**, instead of an exact value. Two bounds can trap a number. If a whole number $n$ is more than 3 and at most 7, written $3 < n \le 7$, it can only be 4, 5, 6 or 7.

  ### Is the end included?

  - "At least 5" is $n \ge 5$, and "at most 5" is $n \le 5$. Both allow 5.
  - "More than 5" is $n > 5$, and "fewer than 5" is $n < 5$. These are **strict**, so 5 is out.

  Bounds also hide in words like "enough", "too heavy" and "closer". A number closer to 10 than to 20 is below their midpoint, 15.

  ### Solve it like an equation

  You may add or subtract the same amount on both sides, or multiply or divide both by a positive number. So $4n + 1 \le 30$ becomes $n \le 7.25$.

  For whole numbers, round toward the values that are allowed: $n \le 7.25$ means at most 7, but $n \ge 7.25$ means at least 8. If you know both $n < 9$ and $n < 6$, keep the **tighter** bound, $n < 6$.

  ### Why a negative flips the inequality

  Adding slides two numbers along the line together, and doubling stretches the line. Neither changes their order. Multiplying or dividing by a negative mirrors the line, which reverses the order: $2 < 5$, but $-2 > -5$.

  ### Least and greatest

  Bounds that point the same way can be **added**. Two bags with at least 8 apples each hold at least 16.

  To subtract, pair opposite bounds. If you have at most 20 apples and eat at least 8, then at most 12 are left.

  A bound shows only that nothing does better. Finish with an **example** that reaches it.
figure:
  type: numberLine
  altText: A number line shaded from an open dot at 3 to a filled dot at 7. The numbers 4, 5, 6 and 7 have filled dots.
  min: 1
  max: 9
  points: [{at: 3, open: true, text: out}, 4, 5, 6, {at: 7, text: in}]
  ranges: [{from: 3, to: 7}]
widget:
  type: inequalityLine
  min: -2
  max: 8
  start: 0
  coefficient: -2
  constant: 9
  relation: lessThan
  bound: 3
  challenge:
    prompt: Find the smallest integer that makes $-2x + 9 < 3$ true.
    success: Dividing $-2x < -6$ by $-2$ flips the inequality, giving $x > 3$. At 3 the sides are equal, so 4 is the first that works.
    find: smallest
recognitionCues:
  - The story says "at least", "at most", "more than" or "not enough".
  - A scale tips, or you know a ranking but not the scores.
  - The question asks how many values are possible, or for the least or greatest one.
commonMistakes:
  - Including the end of a strict bound. The whole numbers "more than 12" start at 13.
  - Rounding to the nearest whole number. If $n \ge 7.2$, the least is 8.
  - Counting 4 through 7 as $7 - 4 = 3$ numbers. Add 1 when both ends count.
  - Keeping the inequality's direction after multiplying or dividing by a negative.
examples:
  - gradeBand: 6-8
    stem: With room for 6 photos on a page, Anya needs 9 pages for her trip photos. With room for 10 on a page, she needs 6 pages. How many different numbers of photos could she have?
    steps:
      - text: '"Needs 9 pages" is two facts: 8 pages are not enough, and 9 are. So her number of photos $n$ satisfies $48 < n \le 54$.'
        figure:
          type: numberLine
          altText: A number line shaded from an open dot at 48 to a filled dot at 54.
          min: 47
          max: 56
          points: [{at: 48, open: true}, 54]
          ranges: [{from: 48, to: 54}]
      - text: Exactly which numbers of photos need 6 pages of 10?
        checkpoint:
          options:
            - {text: $50 \le n \le 60$, feedback: Exactly 50 photos would fit on 5 pages.}
            - {text: $50 < n \le 60$, correct: true, feedback: 'Five pages are not enough, and six are.'}
            - {text: $60 \le n < 70$, feedback: More than 60 photos would need a seventh page.}
      - text: Both facts hold, so keep the tighter bound at each end. That gives $50 < n \le 54$.
        figure:
          type: numberLine
          altText: The shading now runs from an open dot at 50 to 54, with filled dots at 51, 52, 53 and 54.
          min: 47
          max: 56
          points: [{at: 50, open: true}, 51, 52, 53, 54]
          ranges: [{from: 50, to: 54}]
      - text: She could have 51, 52, 53 or 54 photos, which is **4** different numbers.
  - gradeBand: 6-8
    stem: A ride and a snack each cost a whole number of tokens. A ride costs more than a snack plus 6 tokens. Two rides cost less than three snacks. What is the least possible price of a snack?
    steps:
      - text: The two facts squeeze the ride's price $r$ from both sides. The snack's price $s$ must be large enough to leave room between them.
      - text: The first fact is $r > s + 6$. Prices are whole numbers, so what is the least that a ride can cost?
        checkpoint:
          options:
            - {text: $s + 5$, feedback: 'The ride costs more than $s + 6$, so step up from it.'}
            - {text: $s + 6$, feedback: '"More than" is strict, so equal is not allowed.'}
            - {text: $s + 7$, correct: true, feedback: That is the first whole number above $s + 6$.}
      - text: So two rides cost at least $2s + 14$, yet less than $3s$. Then $2s + 14 < 3s$, which means $s > 14$.
      - text: Try $s = 15$ with $r = 22$. Both facts hold, since $22 > 15 + 6$ and $44 < 45$. The least price is **15 tokens**.
  - gradeBand: 6-8
    stem: Five nests lie in a ring. Any two neighboring nests hold at least 9 eggs together. What is the least possible number of eggs in all five?
    figure:
      type: graph
      altText: Five nests, a to e, joined in a ring. Every link is marked at least 9.
      nodes: {a: [0, 1], b: [0.951, 0.309], c: [0.588, -0.809], d: [-0.588, -0.809], e: [-0.951, 0.309]}
      edges: [[a, b, ≥ 9], [b, c, ≥ 9], [c, d, ≥ 9], [d, e, ≥ 9], [e, a, ≥ 9]]
    steps:
      - text: No single nest has a bound, but every pair of neighbors does. Add all five inequalities. The five pair totals make at least $5 \times 9 = 45$.
      - text: What is the tightest bound that this proves for the total number of eggs, $T$?
        checkpoint:
          options:
            - {text: $T \ge 23$, correct: true, feedback: 'Each nest is in two pairs, so $2T \ge 45$, and 22.5 rounds up.'}
            - {text: $T \ge 22$, feedback: 'You can rule out 22 as well. With 22 eggs, the pairs would total only 44.'}
            - {text: $T \ge 45$, feedback: 'Each nest has two neighbors, so its eggs were counted twice.'}
      - text: Now show that 23 can be reached. Going around the ring with 5, 4, 5, 4 and 5 eggs gives every pair at least 9.
        figure:
          type: graph
          altText: The nests hold 5, 4, 5, 4 and 5 eggs. Four neighboring pairs total 9, and one totals 10.
          nodes:
            a: {at: [0, 1], text: 5, fill: yellow}
            b: {at: [0.951, 0.309], text: 4, fill: yellow}
            c: {at: [0.588, -0.809], text: 5, fill: yellow}
            d: {at: [-0.588, -0.809], text: 4, fill: yellow}
            e: {at: [-0.951, 0.309], text: 5, fill: yellow}
          edges: [[a, b, 9], [b, c, 9], [c, d, 9], [d, e, 9], [e, a, 10]]
      - text: Fewer is impossible and this works, so the least number is **23 eggs**.
