body: |
  A digit's worth depends on its **place**. In 242, the first 2 is worth 200 and the last is worth just 2. Each place is worth ten times the place to its right.

  ### Trade ten for one

  Ten ones make a ten, and ten tens make a hundred. So 24 tens are 2 hundreds and 4 tens. Trading ten pieces for one keeps the value, but leaves 9 fewer pieces.

  The pattern goes on past the decimal point, with tenths and then hundredths.

  ### Why you build from the left

  The tens and ones make at most 99, so one more hundred always wins: $400 > 399$. So to make the greatest or least number, **settle the leftmost digit first**, then the next.

  To get close to a target, build the best number below it and the best above it. Then compare.

  ### A rounded number is a range

  To **round** to the nearest hundred, look at the next place, the tens. Round up for 5 or more, and otherwise down.

  Contests often run this backward. A whole number that rounds to 600, to the nearest hundred, is anything from 550 through 649.

  ### When digits move

  Follow one place at a time. Raising a tens digit by 3 adds 30.

  A digit that moves one place left becomes ten copies of itself, so it **gains nine copies**: $70 - 7 = 9 \times 7$.

  In a swap, one digit gains and the other loses. Turning 27 into 72 adds $9 \times (7 - 2) = 45$.
figure:
  type: scene
  altText: The number 242 as 2 chips worth 100, 4 chips worth 10 and 2 chips worth 1.
  rows:
    - - {group: [2 shade tile 100], in: box, columns: 1, caption: 2 hundreds}
      - {group: [4 yellow tile 10], in: box, columns: 2, caption: 4 tens}
      - {group: [2 white tile 1], in: box, columns: 1, caption: 2 ones}
widget:
  type: digitCards
  numbers: [85, 24]
  operation: subtract
  challenge:
    prompt: Swap cards to make the difference as small as you can. Keep the first number bigger.
    success: The tens matter most, so they get the closest digits, 5 and 4. Then the ones shrink the gap to $52 - 48 = 4$.
    value: 4
    extreme: smallest
recognitionCues:
  - You must build the greatest, least or closest number from some digits.
  - A digit is swapped, erased, squeezed in or misread.
  - You are told a rounded number and asked what it could have been.
commonMistakes:
  - Starting a number with 0. The least number made from 0, 3 and 7 is 307.
  - Forgetting the numbers that round **up**. To the nearest hundred, 550 rounds to 600 too.
  - Treating a change in the tens digit as a change of ones.
beginnerBody: |
  The number 23 has two **digits**. The 2 counts **tens**. The 3 counts **ones**.

  $$20 + 3 = 23$$

  Ten ones make one ten. You can trade them both ways.

  A ten is worth more than 9 ones. So to make a big number, pick the tens digit first.
beginnerFigure:
  type: panels
  altText: Two bars of ten blocks and three single blocks.
  columns: 1
  panels:
    - {type: grid, rows: ['##########', '__________', '##########'], cell: 20, caption: 2 tens}
    - {type: grid, rows: ['y_y_y'], legend: {y: yellow}, cell: 20, caption: 3 ones}
beginnerWidget:
  type: placeValue
  start: 14
  challenge:
    prompt: 1 ten and 4 ones are 5 blocks. Use 5 blocks to make a number between 30 and 40.
    success: 3 tens and 2 ones make 32. More of the blocks are tens, so the number is bigger.
    value: 32
beginnerRecognitionCues:
  - Things come in packs of 10.
  - You make a number from digit cards.
beginnerCommonMistakes:
  - 25 and 52 are not the same. The tens come first.
  - Count a full pack as 10, not as 1.
examples:
  - gradeBand: 1-2
    stem: Each box holds 10 beads. Ada has 2 boxes and 14 loose beads. Sam has 3 boxes and 2 loose beads. Who has more beads?
    figure:
      type: scene
      altText: Ada has 2 boxes of ten and 14 loose beads. Sam has 3 boxes of ten and 2 loose beads.
      align: left
      rows:
        - [Ada, 2 shade tile 10, {group: [{shape: circle, count: 14, scale: 0.4}], columns: 5}]
        - &samRow [Sam, 3 shade tile 10, {group: [{shape: circle, count: 2, scale: 0.4}], columns: 2}]
    steps:
      - text: Sam has more boxes. But Ada has enough loose beads to fill a new box.
      - text: Ada fills one more box. What does she have now?
        checkpoint:
          options:
            - {text: 3 boxes and 14 loose, feedback: Ten of the loose beads went into the new box.}
            - {text: 3 boxes and 4 loose, correct: true, feedback: 14 is 1 ten and 4 ones.}
      - text: Ada has 34 beads and Sam has 32. **Ada** has more.
        figure:
          type: scene
          altText: Ada has 3 boxes of ten and 4 loose beads. Sam has 3 boxes of ten and 2 loose beads.
          align: left
          rows:
            - [Ada, 2 shade tile 10, yellow tile 10, {group: [{shape: circle, count: 4, scale: 0.4}], columns: 2}]
            - *samRow
  - gradeBand: 1-2
    stem: Tam puts two of these cards side by side. His number is less than 70. What is the **biggest** number he can make?
    figure:
      type: scene
      altText: Four cards with the digits 2, 8, 5 and 7.
      rows: [[card 2, card 8, card 5, card 7]]
    steps:
      - text: The tens card is worth the most. So pick it first.
      - text: Which card is best for the tens?
        checkpoint:
          options:
            - {text: '5', correct: true, feedback: 5 tens are 50. A 7 or an 8 would be too much.}
            - {text: '7', feedback: 7 tens are 70 already. His number must be less.}
            - {text: '8', feedback: 8 tens are 80. That is more than 70.}
      - text: Now any ones card is safe. Take the biggest, 8. Tam makes **58**.
        figure:
          type: scene
          altText: The card 5 is in the tens place and the card 8 is in the ones place.
          rows: [[{shape: card, text: 5, caption: tens}, {shape: card, text: 8, caption: ones}]]
  - gradeBand: 3-5
    stem: To the nearest hundred, a jar holds 500 buttons. The digits of the exact number add up to 20. What is the greatest number of buttons that the jar could hold?
    steps:
      - text: Turn the rounded number into a range. The jar holds from 450 through 549 buttons.
        figure:
          type: numberLine
          altText: A number line from 400 to 600, marked from 450 up to but not including 550.
          min: 400
          max: 600
          step: 50
          points: [450, {at: 550, open: true}]
          ranges: [{from: 450, to: 550, text: rounds to 500}]
      - text: Build from the left. Can the hundreds digit be 5?
        checkpoint:
          options:
            - {text: 'It can, as in 596', feedback: 'Those digits add up to 20, but 596 rounds to 600.'}
            - {text: It cannot, correct: true, feedback: 'Even 549 reaches only $5 + 4 + 9 = 18$.'}
      - text: So the hundreds digit is 4, and the other two add up to $20 - 4 = 16$. Tens are worth more than ones, so the tens get 9 and the ones get 7.
      - text: The jar holds at most **497 buttons**.
  - gradeBand: 3-5
    stem: A broken scoreboard sticks an extra 4 on the right end of Ren's score. It shows 319 points too many. What is Ren's real score?
    steps:
      - text: The extra digit pushes every real digit one place left. So the board shows 10 copies of the score, plus 4.
        figure:
          type: barModel
          altText: The real score is one box. The score shown is ten such boxes and 4 more.
          bars:
            - {name: Real, parts: 1}
            - {name: Shown, fill: shade, parts: [{count: 10}, {text: 4, fill: yellow}]}
      - text: What are the 319 extra points made of?
        checkpoint:
          options:
            - {text: '9 copies, plus 4', correct: true, feedback: One of the 10 copies is the real score. The rest is extra.}
            - {text: '10 copies, plus 4', feedback: That is everything on the board. Ren really earned one of those copies.}
      - text: Take off the 4. Nine copies of the score make $319 - 4 = 315$.
        figure:
          type: barModel
          altText: Nine of the ten boxes and the 4 together make 319.
          bars:
            - {name: Real, parts: 1}
            - {name: Shown, fill: shade, parts: [{count: 10}, {text: 4, fill: yellow}], braces: [{text: 319, from: 1, to: 11}]}
      - text: 'Ren''s score is $315 \div 9 = 35$. Check: $354 - 35 = 319$.'
  - gradeBand: 6-8
    stem: A dog weighs $\square5.\square$ pounds. The vet swaps the two hidden digits by mistake and records 39.6 pounds too much. To the nearest ten pounds, the true weight is 40. What is the true weight exactly?
    steps:
      - text: A weight that rounds to 40 is at least 35 and less than 45. Its ones digit is 5, so its tens digit must be 3.
        figure:
          type: table
          altText: The true weight has 3 tens, 5 ones and unknown tenths. The recorded weight has unknown tens, 5 ones and 3 tenths.
          header: both
          rows:
            - ['', Tens, Ones, Tenths]
            - [Dog, 3, 5, {text: '?', fill: yellow}]
            - [Record, {text: '?', fill: yellow}, 5, 3]
      - text: Suppose the tenths digit were just 1 more than the tens digit. How much would the swap add?
        checkpoint:
          options:
            - {text: '9', feedback: That is for tens and ones. These two digits are two places apart.}
            - {text: '9.9', correct: true, feedback: 'The weight gains a ten and loses a tenth: $10 - 0.1 = 9.9$.'}
            - {text: '10', feedback: 'The tens digit rises by 1, but the tenths digit also falls by 1.'}
      - text: Each 1 of difference between the digits adds 9.9. Since $39.6 \div 9.9 = 4$, the tenths digit is $3 + 4 = 7$.
      - text: 'The dog weighs **35.7 pounds**. Check: $75.3 - 35.7 = 39.6$.'
