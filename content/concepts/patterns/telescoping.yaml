body: |
  Hop from 1 down to $\frac{1}{2}$, then to $\frac{1}{3}$, then to $\frac{1}{4}$. Each hop starts where the last one ended, so you need not measure them one by one. Together they cover $1 - \frac{1}{4} = \frac{3}{4}$.

  ### Why the middle disappears

  Write each hop as its start minus its end, and add:

  $$1 - \cancel{\frac{1}{2}} + \cancel{\frac{1}{2}} - \cancel{\frac{1}{3}} + \cancel{\frac{1}{3}} - \frac{1}{4}$$

  Every middle number is subtracted once and added once. The sum **telescopes**: it folds up until only its ends are left.

  If you know sums of neighbors instead, take turns adding and subtracting them. Only $a + d$ is left of

  $$(a + b) - (b + c) + (c + d).$$

  ### Split a fraction to make a chain

  The three hops are $\frac{1}{2}$, $\frac{1}{6}$ and $\frac{1}{12}$ long. A problem usually gives only those lengths, and you must find the chain. Subtracting two unit fractions puts the gap between their denominators over the product:

  $$\frac{1}{a} - \frac{1}{b} = \frac{b - a}{a \times b}$$

  Read that backward. Since $35 = 5 \times 7$ and the gap is 2, $\frac{2}{35} = \frac{1}{5} - \frac{1}{7}$. For $\frac{1}{35}$, take half of that difference.

  ### Products fold up too

  Here each denominator cancels the next numerator:

  $$\frac{2}{\cancel{5}} \times \frac{\cancel{5}}{\cancel{8}} \times \frac{\cancel{8}}{11} = \frac{2}{11}$$

  Do not reduce the fractions first, because that hides the chain. When a story keeps taking a fraction of what is left, multiply the fractions that **remain**.

  ### When partners are farther apart

  If each number cancels one that is two terms away, **two** numbers survive at each end, in sums as well as products:

  $$\frac{1}{3} \times \frac{2}{4} \times \frac{3}{5} \times \frac{4}{6} = \frac{1 \times 2}{5 \times 6}$$

  Write out the first three terms and the last three to see what has no partner.
figure:
  type: numberLine
  altText: Three hops on a number line, from 1 to one half, to one third, to one fourth. Together they cover the stretch from one fourth to 1.
  min: 0
  max: 1
  step: 1/12
  labels: [{at: 0, text: 0}, {at: 1/4, text: 1/4}, {at: 1/3, text: 1/3}, {at: 1/2, text: 1/2}, {at: 1, text: 1}]
  points: [1/4, 1/3, 1/2, 1]
  jumps: [{from: 1, to: 1/2}, {from: 1/2, to: 1/3}, {from: 1/3, to: 1/4}]
  ranges: [{from: 1/4, to: 1}]
recognitionCues:
  - A long sum or product follows a pattern, and neighboring terms share a number.
  - The denominators are products, such as 6, 12, 20, 30.
  - Many changes happen in a row, and you know the start and the end.
commonMistakes:
  - Splitting $\frac{1}{3 \times 7}$ into $\frac{1}{3} - \frac{1}{7}$, which is 4 times too big.
  - Keeping one number at each end when the partners are two terms apart.
  - Canceling the very last number. Write out the last term to see what stays.
examples:
  - gradeBand: 6-8
    stem: A drone starts 3 meters above the ground. It climbs exactly 4 meters 25 times. In between, it drops 17 times by different amounts. It ends 18 meters up. What is the mean size of a drop?
    steps:
      - text: The single drops are unknown, so look at all 42 moves together. Each move is a new height minus the height before it.
      - text: Add all the moves, counting drops as negative. Every height in the middle cancels. What is left?
        checkpoint:
          options:
            - {text: '0', feedback: The first and last heights have no partners to cancel with.}
            - {text: '15', correct: true, feedback: 'Only the last height minus the first survives: $18 - 3 = 15$.'}
            - {text: '21', feedback: 'The starting height is subtracted in the first move, not added.'}
      - text: The climbs total $25 \times 4 = 100$ meters. To leave a gain of 15, the drops must total $100 - 15 = 85$ meters.
        figure:
          type: barModel
          altText: The climbs total 100 meters. The drops total 85 meters, which is 15 less.
          bars:
            - {name: Climbs, parts: [{size: 10, text: 100}]}
            - {name: Drops, parts: [{size: 8.5, text: 85}, {size: 1.5, text: 15, dashed: true, fill: white}]}
      - text: The mean drop is $85 \div 17 = 5$ meters.
  - gradeBand: 6-8
    stem: |
      In each denominator below, the two factors are 4 apart. What is the sum of all nine fractions?

      $$\begin{aligned} &\frac{1}{3 \times 7} + \frac{1}{7 \times 11} \\ &+ \dots + \frac{1}{35 \times 39} \end{aligned}$$
    steps:
      - text: Neighboring denominators share a factor, which hints at a chain. Try to write the first term using $\frac{1}{3} - \frac{1}{7}$.
      - text: How does $\frac{1}{3} - \frac{1}{7}$ compare with $\frac{1}{3 \times 7}$?
        checkpoint:
          options:
            - {text: It is 4 times as big, correct: true, feedback: 'It is $\frac{7}{21} - \frac{3}{21} = \frac{4}{21}$. The gap of 4 lands on top.'}
            - {text: They are equal, feedback: 'That happens only when the factors are 1 apart. Write both fractions in 21sts.'}
      - text: |
          Every gap is 4, so this chain is 4 times the sum:

          $$\begin{aligned} &\frac{1}{3} - \cancel{\frac{1}{7}} + \cancel{\frac{1}{7}} - \cancel{\frac{1}{11}} \\ &+ \dots + \cancel{\frac{1}{35}} - \frac{1}{39} \end{aligned}$$
      - text: Only the ends survive, and $\frac{1}{3} - \frac{1}{39} = \frac{12}{39} = \frac{4}{13}$.
      - text: The sum is $\frac{4}{13} \div 4 = \frac{1}{13}$.
  - gradeBand: 6-8
    stem: |
      The denominators below are $3 \times 4$, $4 \times 5$, and so on up to $11 \times 12$. Each numerator is 6 less than its denominator. What is the product?

      $$\frac{6}{12} \times \frac{14}{20} \times \frac{24}{30} \times \dots \times \frac{126}{132}$$
    steps:
      - text: No chain shows yet, so factor the numerators too. They are $1 \times 6$, $2 \times 7$, $3 \times 8$, and so on up to $9 \times 14$.
      - text: Now each term splits in two. For example, $\frac{14}{20} = \frac{2}{4} \times \frac{7}{5}$. The first parts make one chain, and the second parts make another.
        figure:
          type: table
          altText: The terms 6/12, 14/20, 24/30 up to 126/132 split into a first chain 1/3, 2/4, 3/5 up to 9/11 and a second chain 6/4, 7/5, 8/6 up to 14/12.
          header: column
          rows:
            - [Term, 6/12, 14/20, 24/30, …, 126/132]
            - [First, 1/3, 2/4, 3/5, …, 9/11]
            - [Second, 6/4, 7/5, 8/6, …, 14/12]
      - text: In the first chain, each denominator cancels the numerator two terms later. That leaves $\frac{1 \times 2}{10 \times 11} = \frac{1}{55}$. What does the second chain leave?
        checkpoint:
          options:
            - {text: '$\frac{14}{4}$', feedback: 'The partners are two terms apart, so two numbers survive at each end.'}
            - {text: '$\frac{6 \times 7}{11 \times 12}$', feedback: This chain cancels the other way. The numerators 6 and 7 cancel later denominators.}
            - {text: '$\frac{13 \times 14}{4 \times 5}$', correct: true, feedback: Only the last two numerators and the first two denominators have no partners.}
      - text: The second chain leaves $\frac{91}{10}$. The product is $\frac{1}{55} \times \frac{91}{10} = \frac{91}{550}$.
  - gradeBand: 6-8
    stem: |
      Each denominator below is a product of three consecutive numbers. What is the sum of all seven fractions?

      $$\begin{aligned} &\frac{2}{2 \times 3 \times 4} + \frac{2}{3 \times 4 \times 5} \\ &+ \dots + \frac{2}{8 \times 9 \times 10} \end{aligned}$$
    steps:
      - text: The first two denominators share $3 \times 4$. To make a chain, the first term should end with $\frac{1}{3 \times 4}$, and the second should start with it.
      - text: Which difference equals the first term, $\frac{2}{24}$?
        checkpoint:
          options:
            - {text: '$\frac{1}{2} - \frac{1}{3 \times 4}$', feedback: 'That is $\frac{12}{24} - \frac{2}{24} = \frac{10}{24}$. Keep the middle factor, 3, in both parts.'}
            - {text: '$\frac{1}{2 \times 3} - \frac{1}{3 \times 4}$', correct: true, feedback: 'It is $\frac{4}{24} - \frac{2}{24}$. The gap between the outer factors lands on top.'}
      - text: |
          The outer factors are always 2 apart, so every term splits this way:

          $$\begin{aligned} &\frac{1}{6} - \cancel{\frac{1}{12}} + \cancel{\frac{1}{12}} - \cancel{\frac{1}{20}} \\ &+ \dots + \cancel{\frac{1}{72}} - \frac{1}{90} \end{aligned}$$
      - text: Only the ends survive. The sum is $\frac{1}{6} - \frac{1}{90} = \frac{7}{45}$.
