body: |
  On a **number line**, numbers get bigger as you go right. The number 30 is **between** 24 and 36. It is also **halfway**, because it is 6 steps from each.

  ### Compare from the left

  A whole number with more digits is bigger, so $102 > 98$. The sign opens toward the bigger number.

  With the same number of digits, find the first place where they differ. In 358 and 361 the hundreds tie, so the tens decide: $358 < 361$.

  ### Why the left digit wins

  Why does 51 beat 49, when 9 is such a big digit? Even nine ones are less than one ten. The ones can never make up for a missing ten. They can only break a tie.

  ### Halfway is a border

  To find the halfway number, go half of the distance. From 24 to 36 is $36 - 24 = 12$ steps, so halfway is $24 + 6 = 30$.

  Every number below 30 is **closer** to 24. Every number above 30 is closer to 36.

  ### Trap a hidden number

  Each clue rules out part of the line. "More than 16" and "less than 20" leave only three whole numbers: 17, 18 and 19.

  A row in order gives clues too. If its whole numbers are all different, each is **at least 1 more** than the one before.
figure:
  type: numberLine
  altText: A number line with dots at 24, 30 and 36. A jump of 6 goes from 24 to 30, and another from 30 to 36.
  min: 22
  max: 38
  labels: [24, 30, 36]
  points: [24, 30, 36]
  jumps: [{from: 24, to: 30, text: 6}, {from: 30, to: 36, text: 6}]
widget:
  type: numberLine
  min: 0
  max: 20
  a: 4
  b: 10
  show: halfway
  adjustable: [b]
  challenge:
    prompt: Move the blue dot so that 11 is halfway between it and the purple dot.
    success: From 4 to 11 is 7 steps, so the other end is 7 steps past 11.
    halfway: 11
recognitionCues:
  - Cards, houses or scores go in order from smallest to biggest.
  - The problem says "between", "halfway" or "closer to".
  - A hidden number is more than one number and less than another.
commonMistakes:
  - Comparing the last digits first. Start on the left.
  - Counting the ends. The whole numbers between 5 and 8 are only 6 and 7.
  - Taking half of the bigger number to find halfway. Go half of the distance instead.
beginnerBody: |
  Numbers get **bigger** as you go right.

  5 is **halfway** from 2 to 8. It is 3 hops from each. Past 5, you are closer to 8.

  Which is bigger, 31 or 28? Look at the **tens** first. 3 tens beat 2 tens, so 31 wins. If the tens match, look at the ones.
beginnerFigure:
  type: numberLine
  altText: A number line from 0 to 10. It is 3 hops from 2 to 5, and 3 hops from 5 to 8.
  min: 0
  max: 10
  points: [2, 5, 8]
  jumps: [{from: 2, to: 3, text: 1}, {from: 3, to: 4, text: 2}, {from: 4, to: 5, text: 3}, {from: 5, to: 6, text: 1}, {from: 6, to: 7, text: 2}, {from: 7, to: 8, text: 3}]
beginnerWidget:
  type: numberLine
  min: 0
  max: 12
  step: 2
  a: 2
  b: 6
  show: halfway
  adjustable: [b]
  challenge:
    prompt: Move the blue dot so that 6 is halfway.
    success: 2 and 10 are both 4 away from 6.
    halfway: 6
beginnerRecognitionCues:
  - Numbers go from small to big.
  - You see the word "halfway", "between" or "closer".
beginnerCommonMistakes:
  - A big last digit can trick you. 19 is less than 21.
  - Count the hops, not the marks.
examples:
  - gradeBand: 1-2
    stem: Pia puts these cards in order, from small to big. A new card fits between her 3rd and 4th cards. Its two digits are the same. What is the new number?
    figure:
      type: scene
      altText: Five cards with the numbers 41, 28, 9, 34 and 25.
      rows: [[card 41, card 28, card 9, card 34, card 25]]
    steps:
      - text: Put the cards in order first. The card 9 has no tens, so it is the smallest.
      - text: Which card comes right after 9?
        checkpoint:
          options:
            - {text: '25', correct: true, feedback: '25 and 28 both have 2 tens, and 5 ones are less than 8 ones.'}
            - {text: '28', feedback: Another card has 2 tens too. Look at its ones.}
            - {text: '41', feedback: 'It ends in 1, but it has 4 tens. Look at the tens first.'}
      - text: The new card is between 28 and 34. It can be 29, 30, 31, 32 or 33.
        figure:
          type: scene
          altText: The cards in order are 9, 25, 28, a new card, 34 and 41.
          rows: [[card 9, card 25, card 28, '?', card 34, card 41]]
      - text: Just one of those has two digits the same. The new number is **33**.
        figure:
          type: scene
          altText: The cards in order are 9, 25, 28, 33, 34 and 41.
          rows: [[card 9, card 25, card 28, yellow card 33, card 34, card 41]]
  - gradeBand: 1-2
    stem: A cat sits at 7. A dog sits at 15. A ball stops on a mark between them. It is closer to the dog. What is the **smallest** number it can be on?
    figure:
      type: numberLine
      altText: A number line with a cat at 7 and a dog at 15.
      min: 7
      max: 15
      points: [{at: 7, object: cat-face}, {at: 15, object: dog-face}]
    steps:
      - text: The ball must be past halfway. Put one finger on 7 and one on 15. Hop them in together until they meet.
      - text: Where do your fingers meet?
        checkpoint:
          options:
            - {text: '8', feedback: The pets are 8 hops apart. Each finger makes half of those hops.}
            - {text: '10', feedback: 'That is 3 hops from the cat, but 5 from the dog.'}
            - {text: '11', correct: true, feedback: It is 4 hops from each pet.}
      - text: At 11 it is a tie. The ball must go one more hop toward the dog.
        figure:
          type: numberLine
          altText: It is 4 hops from 7 to 11, and 4 hops from 11 to 15.
          min: 7
          max: 15
          points: [7, 11, 15]
          jumps: [{from: 7, to: 11, text: 4 hops}, {from: 11, to: 15, text: 4 hops}]
      - text: The smallest number is **12**.
        figure:
          type: numberLine
          altText: The ball is at 12, between the cat at 7 and the dog at 15.
          min: 7
          max: 15
          points: [{at: 7, object: cat-face}, {at: 12, object: soccer-ball}, {at: 15, object: dog-face}]
  - gradeBand: 3-5
    stem: A fox is at 14 on a number line, and a bear is at 62. The fox walks halfway to the bear and stops. Then the bear walks halfway to the fox. Where is the bear now?
    figure:
      type: numberLine
      altText: A number line with a fox at 14 and a bear at 62.
      min: 14
      max: 62
      step: 48
      labels: [14, 62]
      points: [{at: 14, object: fox}, {at: 62, object: bear}]
    steps:
      - text: Halfway means half of the distance, so find the distance first. It is $62 - 14 = 48$.
      - text: Where does the fox stop?
        checkpoint:
          options:
            - {text: At 24, feedback: 'The fox walks 24 steps, but it starts at 14, not at 0.'}
            - {text: At 31, feedback: 'That is half of 62. The fox walks half of the distance, 48.'}
            - {text: At 38, correct: true, feedback: 'Half of 48 is 24, and $14 + 24 = 38$.'}
      - text: Now they are only $62 - 38 = 24$ apart. The bear walks half of that, which is 12 steps to the left.
        figure:
          type: numberLine
          altText: The fox goes 24 to the right, from 14 to 38. The bear goes 12 to the left from 62.
          min: 14
          max: 62
          step: 12
          labels: [14, 38, {at: 50, text: '?'}, 62]
          points: [38, 50]
          jumps: [{from: 14, to: 38, text: Fox 24}, {from: 62, to: 50, text: Bear 12}]
      - text: The bear is at $62 - 12 = 50$.
  - gradeBand: 3-5
    stem: Five runners wear different whole numbers and stand in order, smallest first. The first wears 198 and the last wears 207. How many different numbers could the middle runner wear?
    figure:
      type: table
      altText: A row of five boxes. The first holds 198, the middle a question mark and the last 207.
      header: none
      rows: [[198, '', {text: '?', fill: yellow}, '', 207]]
    steps:
      - text: Trap the middle number from both sides. Each number is at least 1 more than the one before, so the smallest start is 198, 199, 200.
        figure:
          type: table
          altText: The row begins 198, 199, 200 and ends with 207.
          header: none
          rows: [[198, 199, {text: 200, fill: yellow}, '', 207]]
      - text: What is the biggest number that the middle runner could wear?
        checkpoint:
          options:
            - {text: '204', feedback: It can be bigger. Only one runner stands between the middle and 207.}
            - {text: '205', correct: true, feedback: That leaves 206 for the fourth runner.}
            - {text: '206', feedback: Then no number is left for the fourth runner.}
      - text: The middle number can be 200, 201, 202, 203, 204 or 205. That is **6 numbers**.
        figure:
          type: table
          altText: The middle number is 200 at its smallest and 205 at its biggest.
          header: none
          rows:
            - [198, 199, {text: 200, fill: yellow}, '', 207]
            - [198, '', {text: 205, fill: yellow}, 206, 207]
