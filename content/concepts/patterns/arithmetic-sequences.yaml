body: |
  The list 5, 8, 11, 14, 17, … grows by the same **step** every time. To reach any number in it, count the steps. The 5th number is 4 steps from the first, so it is $5 + 4 \times 3 = 17$.

  ### Why there is one step fewer

  Such a list is an **arithmetic sequence**, and its numbers are **terms**. You stand on the first term before taking any step. Each step then reaches one new term, so the 100th term takes 99 steps:

  $$5 + 99 \times 3 = 302$$

  If the list goes down, subtract the steps.

  ### How many terms?

  From 5 to 50 the list rises by 45. That is $45 \div 3 = 15$ steps, so there are **16** terms.

  ### Start from any two terms

  The 4th and 10th terms are $10 - 4 = 6$ steps apart. Say they are 19 and 43 in another list. The rise is 24, so one step is $24 \div 6 = 4$. Any other 6 steps also add 24.

  A sum can give you a term. Three terms in a row that total 60 have 20 in the middle, because one neighbor is a step lower and the other a step higher.

  ### Lists made from lists

  A new list made from an old one often has equal steps too.

  - Take every second term of 5, 8, 11, 14, 17, … and you get 5, 11, 17, …, with steps of 6.
  - Subtract 1 from the 1st term, 2 from the 2nd, and so on. You get 4, 6, 8, …, with steps of $3 - 1 = 2$.
  - Give fractions one denominator, and the numerators take equal steps: $\frac{1}{6}, \frac{1}{2}, \frac{5}{6}$ is 1, 3, 5 sixths.

  Steps of 3 never change the remainder after dividing by 3. So 5, 8, 11, … and 4, 7, 10, … share no terms.
figure:
  type: geometry
  altText: Five numbers in a row, 5, 8, 11, 14 and 17, labeled 1st to 5th. Four arrows between them each add 3.
  shapes:
    - {circle: [0, 0], r: 0.62, fill: light, label: 5}
    - {circle: [2, 0], r: 0.62, fill: light, label: 8}
    - {circle: [4, 0], r: 0.62, fill: light, label: 11}
    - {circle: [6, 0], r: 0.62, fill: light, label: 14}
    - {circle: [8, 0], r: 0.62, fill: yellow, label: 17}
    - {arc: [1, 0.3], r: 1, from: 30, to: 150, arrow: start, color: orange}
    - {arc: [3, 0.3], r: 1, from: 30, to: 150, arrow: start, color: orange}
    - {arc: [5, 0.3], r: 1, from: 30, to: 150, arrow: start, color: orange}
    - {arc: [7, 0.3], r: 1, from: 30, to: 150, arrow: start, color: orange}
    - {text: '+3', at: [1, 1.3], side: n, color: orange}
    - {text: '+3', at: [3, 1.3], side: n, color: orange}
    - {text: '+3', at: [5, 1.3], side: n, color: orange}
    - {text: '+3', at: [7, 1.3], side: n, color: orange}
    - {text: 1st, at: [0, -0.62], side: s, size: small}
    - {text: 2nd, at: [2, -0.62], side: s, size: small}
    - {text: 3rd, at: [4, -0.62], side: s, size: small}
    - {text: 4th, at: [6, -0.62], side: s, size: small}
    - {text: 5th, at: [8, -0.62], side: s, size: small}
widget:
  type: numberJumps
  min: 0
  max: 30
  start: 2
  jumpSize: 3
  jumpCount: 3
  show: product
  adjustable: [jumpSize, jumpCount]
  challenge:
    prompt: The 1st number of a list is 2, and its 7th number is 26. Set the jumps to go from one to the other.
    success: The 7th number is only 6 jumps away. They cover $26 - 2 = 24$, so each jump is 4.
    end: 26
    jumpCount: 6
recognitionCues:
  - Each row, turn or stacked object adds “the same amount.”
  - You need a faraway term, or the number of terms in a list.
  - You know two terms, but not the ones between them.
commonMistakes:
  - Taking 20 steps to reach the 20th term. It takes 19.
  - Dividing to count the steps, then forgetting to add 1 for the first term.
  - Doubling the 10th term to get the 20th. Add 10 more steps instead.
examples:
  - gradeBand: 3-5
    stem: The rungs of a treehouse ladder are evenly spaced. The 3rd rung is 70 cm above the ground, the 7th is 170 cm, and the top rung is 345 cm. How many rungs does the ladder have?
    figure:
      type: table
      altText: Rung 3 is at 70 centimeters and rung 7 is at 170. An unknown rung is at 345.
      header: column
      rows:
        - [Rung, 3, 7, {text: '?', fill: yellow}]
        - [Height, 70, 170, 345]
    steps:
      - text: Two known rungs give the size of a step. From the 3rd rung to the 7th, you climb $170 - 70 = 100$ cm.
      - text: How big is one step?
        checkpoint:
          options:
            - {text: 20 cm, feedback: 'Rungs 3 to 7 are five rungs, but there are only 4 steps between them.'}
            - {text: 25 cm, correct: true, feedback: 'There are $7 - 3 = 4$ steps, and $100 \div 4 = 25$.'}
      - text: From the 7th rung to the top is $345 - 170 = 175$ cm. That takes $175 \div 25 = 7$ more steps.
        figure:
          type: numberLine
          altText: Heights marked every 25 centimeters. From 70 to 170 is 4 steps, and from 170 to 345 is 7 steps.
          min: 20
          max: 345
          step: 25
          labels: [70, 170, 345]
          points: [70, 170, 345]
          jumps: [{from: 70, to: 170, text: 4 steps}, {from: 170, to: 345, text: 7 steps}]
      - text: Each step reaches one new rung. The ladder has $7 + 7 = 14$ rungs.
  - gradeBand: 3-5
    stem: Ada, Bo and Cruz count down by 3s, taking turns in that order. Ada says 100, Bo says 97, and Cruz says 94. What is the 10th number that Bo says?
    steps:
      - text: Only Bo's numbers matter, and they make their own list with equal steps. How far does the count drop from one of his turns to his next?
        checkpoint:
          options:
            - {text: '3', feedback: That only gets from Bo to Cruz.}
            - {text: '6', feedback: Two steps get to Cruz and then Ada. It takes a third to get back to Bo.}
            - {text: '9', correct: true, feedback: The count drops by 3 three times.}
      - text: So Bo's list is 97, 88, 79, and so on.
        figure:
          type: table
          altText: Ada says 100, 91, 82. Bo says 97, 88, 79. Cruz says 94, 85, 76.
          rows:
            - [Ada, Bo, Cruz]
            - [100, {text: 97, fill: yellow}, 94]
            - [91, {text: 88, fill: yellow}, 85]
            - [82, {text: 79, fill: yellow}, 76]
      - text: Which of these gives his 10th number?
        checkpoint:
          options:
            - {text: $97 - 9 \times 9$, correct: true, feedback: His 10th number is 9 steps after his first.}
            - {text: $97 - 10 \times 9$, feedback: 'His first number takes no steps, so 10 steps reach his 11th.'}
      - text: Bo's 10th number is $97 - 81 = 16$.
  - gradeBand: 6-8
    stem: From lightest to heaviest, the weights of a tower's bells rise in equal steps. The first five weigh 60 kg together. The 11th is three times as heavy as the 3rd, and the last weighs 57 kg. How many bells are there?
    steps:
      - text: You need two terms to find the step. The first five weights average $60 \div 5 = 12$ kg. Which bell weighs exactly that?
        checkpoint:
          options:
            - {text: The 1st, feedback: 'If the lightest weighed 12 kg, the five would total more than 60.'}
            - {text: The 3rd, correct: true, feedback: The two bells before it fall short by as much as the two after it go over.}
            - {text: The 5th, feedback: 'If the heaviest of the five weighed 12 kg, they would total less than 60.'}
      - text: So the 11th bell weighs $3 \times 12 = 36$ kg. The 8 steps from the 3rd to the 11th add 24 kg, which is 3 kg each.
        figure:
          type: numberLine
          altText: Weights marked every 3 kilograms. From 12 to 36 is 8 steps. The number of steps from 36 to 57 is unknown.
          min: 6
          max: 57
          step: 3
          labels: [12, 36, 57]
          points: [12, 36, 57]
          jumps: [{from: 12, to: 36, text: 8 steps}, {from: 36, to: 57, text: '?'}]
      - text: How many bells come after the 11th?
        checkpoint:
          options:
            - {text: '7', correct: true, feedback: 'There are $(57 - 36) \div 3 = 7$ steps, and each reaches one new bell.'}
            - {text: '8', feedback: 'There are 8 terms from 36 to 57, but the first of them is the 11th bell itself.'}
      - text: The tower has $11 + 7 = 18$ bells.
  - gradeBand: 6-8
    stem: Lamps stand along a 500-meter pier at equal gaps of a whole number of meters, as far as they fit. The first is 20 meters from shore. Exactly nine are less than 100 meters from shore. How many lamps are there?
    steps:
      - text: No second term is given, so trap the step between two limits. The 9th lamp falls short of 100 meters, and the 10th does not.
        figure:
          type: geometry
          altText: A sketch of the first ten lamps, starting at 20 meters. The 100-meter mark lies between the ninth and the tenth.
          shapes:
            - {line: [[-0.5, 0], [9.5, 0]]}
            - {dots: [[0, 0], [1, 0], [2, 0], [3, 0], [4, 0], [5, 0], [6, 0], [7, 0], [8, 0], [9, 0]], color: purple}
            - {line: [[8.6, -0.5], [8.6, 0.6]], color: orange, width: thick}
            - {text: 20 m, at: [0, 0.6], side: n}
            - {text: 100 m, at: [8.6, 0.6], side: n, color: orange}
            - {line: [[0, -0.6], [8, -0.6]], arrow: both, width: thin, label: 8 steps, side: s}
      - text: From the first lamp to the 100-meter mark is 80 meters. So 8 steps are less than 80, and 9 steps are at least 80. How long is a step?
        checkpoint:
          options:
            - {text: 8 meters, feedback: 'Then the 10th lamp is at $20 + 9 \times 8 = 92$, so ten lamps fall short of 100.'}
            - {text: 9 meters, correct: true, feedback: The 9th lamp is at 92 meters and the 10th is at 101.}
            - {text: 10 meters, feedback: 'Then the 9th lamp is at $20 + 8 \times 10 = 100$, which is not less than 100.'}
      - text: The pier runs 480 meters past the first lamp. Since $480 = 53 \times 9 + 3$, there is room for 53 whole steps.
      - text: With the first lamp, there are $53 + 1 = 54$ lamps.
