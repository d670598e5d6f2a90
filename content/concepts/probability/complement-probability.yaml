body: |
  Sometimes the ways to fail are easier to count than the ways to succeed. With two dice, the rolls with no six form a tidy block of 25 cells out of 36. Everything else has **at least one** six, so that chance is $1 - \frac{25}{36} = \frac{11}{36}$.

  ### Why you subtract from 1

  The **complement** of an event is everything else that could happen. Each outcome belongs to the event or to its complement, and never to both. So the two probabilities add up to 1.

  Adding $\frac{1}{6} + \frac{1}{6}$ for the two dice would count the double six twice. The block of failures has no such overlap.

  ### Say the opposite exactly

  - The opposite of "at least one" is "none."
  - The opposite of "some two match" is "all are different."
  - The opposite of "less than 10" is "10 or more."
  - The opposite of "all heads" is "at least one tail."

  ### Count the failures

  Ask what a failure has to look like. Often every try must miss. If the tries do not affect each other, multiply: three dice all miss the six in $5 \times 5 \times 5 = 125$ of their 216 rolls.

  In harder problems, avoiding success forces a pattern. Fix one choice and follow what it forces. If a few separate patterns remain, add their chances. Then subtract that total from 1.
figure:
  type: grid
  altText: A 6 by 6 table of two dice. An outlined 5 by 5 block has no six. The 11 shaded cells of the last row and last column have at least one six.
  rows: ['.....#', '.....#', '.....#', '.....#', '.....#', '######']
  regions: ['aaaaa.', 'aaaaa.', 'aaaaa.', 'aaaaa.', 'aaaaa.', '......']
  gridLines: dark
  cell: 32
  top: [1, 2, 3, 4, 5, 6]
  left: [1, 2, 3, 4, 5, 6]
widget:
  type: marbleBag
  purple: 2
  yellow: 2
  green: 1
  show: complement
  adjustable: [yellow, green]
  challenge:
    prompt: Change the bag until the chance of **not** picking purple is $\frac{4}{5}$.
    success: The mix of yellow and green does not matter. Once purple is 2 out of 10, everything else is $1 - \frac{1}{5} = \frac{4}{5}$.
    complement: 4/5
recognitionCues:
  - The question says "at least one," "not all" or "fewer than."
  - Success can happen in many ways that overlap.
  - Nearly every outcome works, and only a few fail.
commonMistakes:
  - Finding the chance of failure and forgetting to subtract it from 1.
  - Taking "none" as the opposite of "all." The opposite is "not all."
  - Adding the chances of tries that can succeed together.
examples:
  - gradeBand: 3-5
    stem: Three friends each toss a coin to choose a drink. Heads means lemonade and tails means milk. What is the probability that the waiter must bring both kinds of drink?
    steps:
      - text: Each friend has 2 choices, so there are $2 \times 2 \times 2 = 8$ equally likely orders. Most of them have both drinks, so count the few that do not.
      - text: Which orders do **not** have both kinds?
        checkpoint:
          options:
            - {text: Only three milks, feedback: Three lemonades is just one kind of drink too.}
            - {text: Three milks or three lemonades, correct: true, feedback: The opposite of "both kinds" is "all the same."}
            - {text: Any order with two alike, feedback: Two milks and a lemonade still has both kinds.}
      - text: That is 2 of the 8 orders, so the chance of just one kind is $\frac{2}{8} = \frac{1}{4}$.
        figure:
          type: grid
          altText: The eight orders of L for lemonade and M for milk. Only L L L and M M M are highlighted.
          rows: ['lll_MLL', '_______', 'LLM_MLM', '_______', 'LML_MML', '_______', 'LMM_mmm']
          cell: 26
          legend: {l: {text: L, fill: yellow}, m: {text: M, fill: yellow}}
      - text: Every other order has both kinds. The probability is $1 - \frac{1}{4} = \frac{3}{4}$.
  - gradeBand: 6-8
    stem: Two trails lead from a goat's pen to a meadow. Each of the gates $A$, $B$ and $C$ is left open with probability $\frac{2}{3}$, independently. What is the probability that the goat can reach the meadow?
    figure:
      type: graph
      altText: The upper trail from the goat to the meadow passes through gate A. The lower trail passes through gates B and C.
      outline: square
      nodes:
        G: {at: [0, 1], object: goat, outline: circle}
        A: [2.5, 2]
        B: [1.6, 0]
        C: [3.4, 0]
        M: {at: [5, 1], object: four-leaf-clover, outline: circle}
      edges: [[G, A], [A, M], [G, B], [B, C], [C, M]]
    steps:
      - text: 'The goat might have one clear trail, the other, or both. It fails in just one way: both trails are blocked. The upper one is blocked with probability $1 - \frac{2}{3} = \frac{1}{3}$.'
      - text: What is the probability that the lower trail is blocked?
        checkpoint:
          options:
            - {text: '$\frac{1}{9}$', feedback: That is the chance that both gates are shut. One shut gate is enough.}
            - {text: '$\frac{4}{9}$', feedback: 'That is the chance that both gates are open, so the trail is clear.'}
            - {text: '$\frac{5}{9}$', correct: true, feedback: 'It is clear with probability $\frac{2}{3} \times \frac{2}{3} = \frac{4}{9}$, and blocked the rest of the time.'}
      - text: The trails share no gate, so multiply. Both are blocked with probability $\frac{1}{3} \times \frac{5}{9} = \frac{5}{27}$.
      - text: The goat can reach the meadow with probability $1 - \frac{5}{27} = \frac{22}{27}$.
  - gradeBand: 6-8
    stem: Farid spins this fair spinner three times. He wins if some two of his three numbers add up to 5. What is the probability that he wins?
    figure:
      type: spinner
      altText: A spinner with four equal parts numbered 1 to 4.
      sectors: [1, 2, 3, 4]
    steps:
      - text: Several pairs of spins could win at once, so count the losses among the $4 \times 4 \times 4 = 64$ outcomes. A loss never has both 1 and 4, and never has both 2 and 3.
      - text: At most how many different numbers can a losing outcome show?
        checkpoint:
          options:
            - {text: '2', correct: true, feedback: 'It can use one of 1 and 4, and one of 2 and 3.'}
            - {text: '3', feedback: 'Leaving out one number breaks only one of the two winning pairs.'}
      - text: So there are two kinds of loss. In 4 outcomes, all three spins match. The other losses use exactly two numbers, chosen in $2 \times 2 = 4$ ways.
        figure:
          type: table
          altText: A loss uses one number alone, or one of the pairs 1 and 2, 1 and 3, 4 and 2, or 4 and 3.
          rows:
            - [Numbers used, Losses]
            - [Just one, 4]
            - [1 and 2, &unknown {text: '?', fill: yellow}]
            - [1 and 3, *unknown]
            - [4 and 2, *unknown]
            - [4 and 3, *unknown]
      - text: How many outcomes of three spins use both 1 and 2, and nothing else?
        checkpoint:
          options:
            - {text: '3', feedback: 'Those have a single 2. There are just as many with a single 1.'}
            - {text: '6', correct: true, feedback: 'Of the 8 ways to spin only 1s and 2s, just 111 and 222 miss a number.'}
            - {text: '8', feedback: 'That includes 111 and 222, which are already counted.'}
      - text: There are $4 + 4 \times 6 = 28$ losses. Farid wins with probability $1 - \frac{28}{64} = \frac{9}{16}$.
