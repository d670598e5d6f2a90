body: |
  To find the rule behind a list, write the **jump** from each number to the next. The list 1, 3, 7, 13 looks uneven, but its jumps go 2, 4, 6. The next jump is 8, and it lands on 21.

  ### What the jumps tell you

  - **Equal jumps** mean skip counting. In $5, \square, \square, 23$, three jumps cover 18, so each is 6. Any two numbers in the list are a whole number of jumps apart.
  - **Jumps that take turns** are two rules. Study the rises and the falls separately. Adding 5 and then taking away 2 acts like one jump of 3.
  - **Jumps that grow fast** hint at multiplying, as in 2, 6, 18, 54.

  ### Why gaps give a machine away

  A machine multiplies, then adds. It turns 2 into 11 and 3 into 15.

  The added number is the same both times, so the gap between the results comes only from the multiplying. One more going in made 4 more come out, so it multiplies by 4. Then $2 \times 4 + 3 = 11$ shows that it adds 3.

  Two of these machines in a row would stretch a gap $4 \times 4 = 16$ times.

  ### If jumps do not help

  Write each result as a product: 4, 9, 25 are $2 \times 2$, $3 \times 3$, $5 \times 5$. If 34 turns into 7 or 12, its digits may have been added or multiplied. In a code, compare two examples that differ by one symbol.

  ### Test, then use

  One example fits many rules: 3 becomes 6 by doubling or by adding 3. Trust a rule only when it fits **every** example. To run it backward, undo one step at a time, last step first.
figure:
  type: numberLine
  altText: Jumps of 2, 4, 6 and 8 lead from 1 to 3, 7, 13 and 21.
  min: 0
  max: 22
  labels: [1, 3, 7, 13, 21]
  points: [1, 3, 7, 13, {at: 21, open: true}]
  jumps: [{from: 1, to: 3, text: '+2'}, {from: 3, to: 7, text: '+4'}, {from: 7, to: 13, text: '+6'}, {from: 13, to: 21, text: '+8'}]
widget:
  type: functionMachine
  steps: [{operation: multiply, by: 1}, {operation: add, by: 1}]
  examples: [[1, 7], [2, 10], [5, 19]]
  adjustable: [firstStep, secondStep]
  challenge:
    prompt: Set the two steps so that the machine fits all three examples.
    success: The jump from 7 to 10 gives away the multiplier, 3. Then adding 4 makes every example fit.
    matchesExamples: true
recognitionCues:
  - A list has hidden numbers, or asks what comes later.
  - A machine, robot or code “always follows the same rule.”
  - A table pairs numbers that go in with numbers that come out.
commonMistakes:
  - Trusting a rule that fits only the first example.
  - Counting blanks instead of jumps. Two blanks in a row take three jumps to cross.
  - Missing that a table skips some of the numbers that go in.
beginnerBody: |
  Look at the **jump** from each number to the next.

  $$1,\; 5,\; 9,\; 13$$

  Each jump adds 4. That is the **rule**. Next comes $13 + 4 = 17$. To go back, take away 4.

  Two rules can take turns. Add 3, then take away 1. Together, they add 2.
beginnerFigure:
  type: numberLine
  altText: A rabbit starts at 1 and jumps 4 at a time, to 5, 9, 13 and 17.
  min: 0
  max: 18
  labels: [1, 5, 9, 13, 17]
  points: [{at: 1, object: rabbit-face}, 5, 9, 13, {at: 17, open: true}]
  jumps: [{from: 1, to: 5, text: '+4'}, {from: 5, to: 9, text: '+4'}, {from: 9, to: 13, text: '+4'}, {from: 13, to: 17, text: '+4'}]
beginnerWidget:
  type: numberJumps
  min: 0
  max: 20
  start: 2
  jumpSize: 2
  jumpCount: 3
  adjustable: [jumpSize]
  challenge:
    prompt: Get from 2 to 17 in three equal jumps. How big is each jump?
    success: The rule is add 5. It goes 2, 7, 12, 17.
    end: 17
beginnerRecognitionCues:
  - Numbers in a row go up or down, and some are missing.
  - The same rule is used every time.
beginnerCommonMistakes:
  - Do not stop after one try. Test your rule on all the numbers.
  - Count the jumps, not the empty spots.
examples:
  - gradeBand: 1-2
    stem: The numbers on Tia's cards go down by the same jump each time. What number is on the last card?
    figure:
      type: scene
      altText: Five cards in a row. The first shows 19 and the third shows 13. The second and fourth are blank, and the last has a question mark.
      rows:
        - [card 19, card, card 13, card, {shape: card, text: '?', fill: yellow}]
    steps:
      - text: Start with the numbers you can see. From 19 to 13 is 6 down. It takes **two** jumps to get there.
      - text: How big is one jump?
        checkpoint:
          options:
            - {text: '2', feedback: 'That goes 19, 17, 15. You need to land on 13.'}
            - {text: '3', correct: true, feedback: 'It goes 19, 16, 13.'}
            - {text: '6', feedback: That is both jumps together. Split it into two equal jumps.}
      - text: 'Keep taking away 3: $13 - 3 = 10$, and $10 - 3 = 7$. The last card is **7**.'
        figure:
          type: scene
          altText: The five cards show 19, 16, 13, 10 and 7.
          rows:
            - [card 19, cream card 16, card 13, cream card 10, yellow card 7]
  - gradeBand: 1-2
    stem: A magic hat changes every number by the same rule. What does it turn 7 into?
    figure:
      type: scene
      altText: The hat turns 2 into 4, 3 into 6 and 5 into 10. What it does to 7 is unknown.
      align: columns
      size: 40
      rows:
        - [card 2, →, top-hat, →, card 4]
        - [card 3, →, top-hat, →, card 6]
        - [card 5, →, top-hat, →, card 10]
        - [card 7, →, top-hat, →, '?']
    steps:
      - text: The hat turns 2 into 4. Maybe the rule is “add 2.” Test it on the next two rows. What do you find?
        checkpoint:
          options:
            - {text: It fits every row, feedback: 'Test the next row. $3 + 2 = 5$, but the hat made 6.'}
            - {text: It fits only one row, correct: true, feedback: A rule has to fit all the rows. We need a better one.}
      - text: See how much each number grows. The 2 grows by 2. The 3 grows by 3. The 5 grows by 5.
        figure:
          type: scene
          altText: 2 plus 2 is 4. 3 plus 3 is 6. 5 plus 5 is 10. 7 plus a blank is unknown.
          align: columns
          size: 40
          rows:
            - [card 2, +, yellow card 2, =, card 4]
            - [card 3, +, yellow card 3, =, card 6]
            - [card 5, +, yellow card 5, =, card 10]
            - [card 7, +, yellow card, =, '?']
      - text: How much will the 7 grow?
        checkpoint:
          options:
            - {text: By 7, correct: true, feedback: The hat adds each number to itself.}
            - {text: By 5, feedback: Only the 5 grew by 5. Look at the first two cards in each row.}
      - text: The hat turns 7 into $7 + 7 = 14$.
  - gradeBand: 3-5
    stem: An arcade game multiplies your hits by a secret number, then adds a secret bonus. The table shows three scores. How many hits score 62?
    figure:
      type: table
      altText: 2 hits score 12, 5 hits score 27 and 7 hits score 37. An unknown number of hits scores 62.
      header: column
      rows:
        - [Hits, 2, 5, 7, {text: '?', fill: yellow}]
        - [Score, 12, 27, 37, 62]
    steps:
      - text: The bonus is the same in every game, so it drops out when you compare two games. Going from 2 hits to 5 hits adds $27 - 12 = 15$ points.
      - text: What does the game multiply by?
        checkpoint:
          options:
            - {text: '5', correct: true, feedback: 'Three more hits add 15 points, so each hit adds 5.'}
            - {text: '6', feedback: 'That fits $2 \times 6 = 12$, but then 5 hits would score 30.'}
            - {text: '15', feedback: 'The table skips from 2 to 5. Those 15 points come from three hits.'}
      - text: Multiply each number of hits by 5. Every score is 2 more than that, so the bonus is 2.
        figure:
          type: table
          altText: The hits 2, 5 and 7 times 5 are 10, 25 and 35. Adding 2 gives the scores 12, 27 and 37.
          header: column
          rows:
            - [Hits, 2, 5, 7, {text: '?', fill: yellow}]
            - [× 5, {text: 10, fill: cream}, {text: 25, fill: cream}, {text: 35, fill: cream}, {fill: cream}]
            - [Score, 12, 27, 37, 62]
      - text: 'Undo the last step first: $62 - 2 = 60$. Then undo the multiplying. It takes $60 \div 5 = 12$ hits.'
  - gradeBand: 3-5
    stem: A mixed-up elevator starts on floor 1. It stops on floors 8, 5, 12, 9, 16, and keeps to this pattern. On which stop does it open on floor 40?
    steps:
      - text: The list goes up and down, so write the jumps. Two rules take turns, up 7 and down 3.
        figure:
          type: graph
          altText: A zigzag from 1 up to 8, down to 5, up to 12, down to 9 and up to 16. Each rise is 7 and each fall is 3.
          directed: true
          nodes:
            a: {at: [0, 0], text: 1}
            b: {at: [1, 2], text: 8, fill: yellow}
            c: {at: [2, 0], text: 5}
            d: {at: [3, 2], text: 12, fill: yellow}
            e: {at: [4, 0], text: 9}
            f: {at: [5, 2], text: 16, fill: yellow}
          edges: [[a, b, '+7'], [b, c, '−3'], [c, d, '+7'], [d, e, '−3'], [e, f, '+7']]
      - text: Together, the two rules add $7 - 3 = 4$. The low stops 5, 9, 13, … are all odd. So floor 40 must be one of the high stops 8, 12, 16, …
      - text: The first stop is floor 8, and floor 40 is 32 higher. How many **more** stops does that take?
        checkpoint:
          options:
            - {text: '8', feedback: 'It gains 4 floors 8 times, but each gain takes a low stop and a high stop.'}
            - {text: '16', correct: true, feedback: 'It gains 4 floors 8 times, and each gain takes 2 stops.'}
      - text: The elevator opens on floor 40 on stop number $1 + 16 = 17$.
  - gradeBand: 6-8
    stem: A calculator key multiplies by one secret number and then subtracts another. Tessa types a number and presses the key three times. She sees 7, then 23, then 87. What number did she type?
    figure:
      type: scene
      altText: An unknown number becomes 7, then 23, then 87.
      rows:
        - ['?', →, tile 7, →, tile 23, →, tile 87]
    steps:
      - text: Each result is the next input, so you have two examples of the rule. Subtracting the same number from both cannot change the gap between them. Only multiplying can.
        figure:
          type: table
          altText: The inputs 7 and 23 have a gap of 16. Their outputs 23 and 87 have a gap of 64.
          header: both
          rows:
            - ['', Press 2, Press 3, Gap]
            - [In, 7, 23, {text: 16, fill: cream}]
            - [Out, 23, 87, {text: 64, fill: cream}]
      - text: What does the key multiply by?
        checkpoint:
          options:
            - {text: '3', feedback: '23 is close to $3 \times 7$, but tripling would stretch the gap of 16 only to 48.'}
            - {text: '4', correct: true, feedback: 'The gap becomes $64 \div 16 = 4$ times as large.'}
            - {text: '48', feedback: That is how much the gap grew. Ask how many times as large it became.}
      - text: 'Since $7 \times 4 = 28$ and the result was 23, the key subtracts 5. The other example agrees: $23 \times 4 - 5 = 87$.'
      - text: The first press gave 7. How do you undo it?
        checkpoint:
          options:
            - {text: 'Add 5, then divide by 4', correct: true, feedback: 'Subtracting came last, so it is undone first.'}
            - {text: 'Divide by 4, then add 5', feedback: 'That gives 6.75, which the key turns into 22. Undo the last step first.'}
      - text: Tessa typed $(7 + 5) \div 4 = 3$.
