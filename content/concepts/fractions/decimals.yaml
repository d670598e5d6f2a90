body: |
  The places after a decimal point count **tenths**, **hundredths** and **thousandths**. One tenth is ten hundredths, so $0.4 = 0.40$. That is why 0.4 is more than 0.25, even though it looks shorter.

  ### Give them the same length

  Write zeros at the end until the places match. Then compare, add or subtract as with whole numbers: $0.40 - 0.25 = 0.15$. To round, look at the first digit that you drop. If it is 5 or more, round up, so 0.27 rounds to 0.3.

  ### Move the point

  Multiplying by 10 makes each digit worth ten times as much, so the point moves one place right.

  - To multiply, leave the points out, then give the answer as many places as both numbers have together. Tenths of tenths are hundredths: $0.3 \times 0.2 = 0.06$.
  - To divide, move both points equally: $1.5 \div 0.03 = 150 \div 3$. You are counting both numbers in hundredths.

  ### Trade for a fraction

  Know $0.5 = \frac{1}{2}$, $0.25 = \frac{1}{4}$ and $0.125 = \frac{1}{8}$. To turn any fraction into a decimal, divide its top by its bottom. A decimal ends within two places exactly when 100 times it is a whole number.

  ### Decimals that never end

  A bar marks a **repeating block**: $0.\overline{27} = 0.2727\ldots$ The block has two digits, so every second digit is 7, however far you go.

  To turn it into a fraction, call it $x$. Multiply by 100 to shift it one block, and subtract. The matching tails vanish:

  $$\begin{aligned} 100x &= 27.2727\ldots \\ x &= 0.2727\ldots \\ 99x &= 27 \end{aligned}$$

  So $x = \frac{27}{99}$. When the repeating starts right after the point, a one-digit block goes over 9, and a three-digit block over 999.
figure:
  type: panels
  altText: Two squares of 100 cells. Four full columns, or 40 cells, show 0.4. Only 25 cells show 0.25.
  between: '>'
  panels:
    - type: grid
      caption: "0.4\n40 hundredths"
      cell: 11
      rows: ['####......', '####......', '####......', '####......', '####......', '####......', '####......', '####......', '####......', '####......']
    - type: grid
      caption: "0.25\n25 hundredths"
      cell: 11
      rows: ['###.......', '###.......', '###.......', '###.......', '###.......', '##........', '##........', '##........', '##........', '##........']
widget:
  type: numberLine
  min: 0.2
  max: 0.4
  step: 0.01
  a: 0.26
  b: 0.4
  show: halfway
  adjustable: [b]
  challenge:
    prompt: Move the blue dot so that 0.3 is exactly halfway between it and the purple dot.
    success: 0.3 is 30 hundredths, so it is 4 hundredths above 0.26 and 4 hundredths below 0.34.
    halfway: 0.3
recognitionCues:
  - Decimals of different lengths must be ordered, added or subtracted.
  - A product has a friendly factor, such as 0.5, 0.25 or 0.125.
  - Digits repeat forever, and the question asks for a faraway digit or a fraction.
commonMistakes:
  - Thinking that the longer decimal is greater. 0.19 is less than 0.2.
  - Lining up the last digits instead of the points. $0.6 + 0.13$ is 0.73, not 0.19.
  - Moving only one of the points in a division.
  - Putting digits over 99 when only some repeat. For $0.1\overline{6}$, shift and subtract.
examples:
  - gradeBand: 3-5
    stem: In a paper plane contest, only your two longest flights count. Lucia's flights are 3.58, 3.7, 3.09 and 3.65 meters. What is the total of the two that count?
    steps:
      - text: Which of her flights is the longest?
        checkpoint:
          options:
            - {text: 3.09 meters, feedback: 'Its 9 is only 9 hundredths, which is less than one tenth.'}
            - {text: 3.65 meters, feedback: '65 looks bigger than 7, but the 7 counts tenths. It is worth 70 hundredths.'}
            - {text: 3.7 meters, correct: true, feedback: It has the most tenths.}
      - text: Write 3.7 as 3.70, so that all four flights are in hundredths. The longest two are 3.70 and 3.65.
        figure:
          type: table
          altText: A place value chart lists 3.70, 3.65, 3.58 and 3.09 from longest to shortest. The added zero is highlighted.
          rows:
            - [Ones, Tenths, Hundredths]
            - [3, 7, {text: 0, fill: yellow}]
            - [3, 6, 5]
            - [3, 5, 8]
            - [3, 0, 9]
      - text: After the points, they have $70 + 65 = 135$ hundredths. How do you write that?
        checkpoint:
          options:
            - {text: '1.35', correct: true, feedback: '100 hundredths make 1 whole, and 35 are left.'}
            - {text: '0.135', feedback: 'That is 135 thousandths. More than 100 hundredths is more than 1.'}
      - text: With the whole meters, her total is $3 + 3 + 1.35 = 7.35$ meters.
  - gradeBand: 3-5
    stem: A rabbit starts at 1.6 on a number line and makes equal hops to the right. After 4 hops it is at 2.2. It keeps going. What is the first whole number that it lands on?
    figure:
      type: numberLine
      altText: Four equal hops lead from 1.6 to 2.2.
      min: 0
      max: 4
      labels: [{at: 0, text: '1.6'}, {at: 4, text: '2.2'}]
      jumps: [{from: 0, to: 1}, {from: 1, to: 2}, {from: 2, to: 3}, {from: 3, to: 4}]
    steps:
      - text: 'Four hops cover $2.2 - 1.6 = 0.6$. Six tenths are hard to share among 4 hops, so use smaller pieces: $0.6 = 0.60$.'
      - text: How long is one hop?
        checkpoint:
          options:
            - {text: '0.12', feedback: 'There are 5 marks, but only 4 hops between them.'}
            - {text: '0.15', correct: true, feedback: '$60 \div 4 = 15$ hundredths.'}
            - {text: '1.5', feedback: 'That is 15 tenths, longer than all four hops together.'}
      - text: From 2.20 to 3.00 is 80 hundredths. Hops of 15 make 75 and then 90, so the rabbit skips over 3, just as it skipped over 2.
        figure:
          type: numberLine
          altText: Hops of 0.15 land on 1.75, 1.90, 2.05 and 2.20.
          min: 0
          max: 4
          labels: [{at: 0, text: '1.60'}, {at: 1, text: '1.75'}, {at: 2, text: '1.90'}, {at: 3, text: '2.05'}, {at: 4, text: '2.20'}]
          jumps:
            - {from: 0, to: 1, text: '+0.15'}
            - {from: 1, to: 2, text: '+0.15'}
            - {from: 2, to: 3, text: '+0.15'}
            - {from: 3, to: 4, text: '+0.15'}
      - text: From 2.20 to 4.00 is 180 hundredths, which is exactly $180 \div 15 = 12$ hops. The first whole number that it lands on is 4.
  - gradeBand: 6-8
    stem: A perfume maker has 5.6 liters of flower extract. Each liter yields 0.125 liter of perfume. How many 0.035-liter bottles can she fill?
    steps:
      - text: She makes $0.125 \times 5.6$ liters. Since $0.125 = \frac{1}{8}$, you can skip the long multiplication. It is $5.6 \div 8 = 0.7$ liter.
      - text: The number of bottles is $0.7 \div 0.035$. Which division has the same answer?
        checkpoint:
          options:
            - {text: $7 \div 35$, feedback: That moves one point by one place and the other by three.}
            - {text: $70 \div 35$, feedback: 'The bottle holds 35 thousandths, but 70 counts hundredths.'}
            - {text: $700 \div 35$, correct: true, feedback: 'Both points move three places, because $0.7 = 0.700$.'}
      - text: She has 700 thousandths of a liter, and each bottle takes 35 of them. She fills $700 \div 35 = 20$ bottles.
  - gradeBand: 6-8
    stem: Let $x = 0.2\overline{45} = 0.24545\ldots$ When $1 \div x$ is written as a decimal, what is the 50th digit after the point?
    steps:
      - text: 'Dividing by an endless decimal is hard, so turn it into a fraction. Find two shifts with matching tails: $1000x = 245.\overline{45}$ and $10x = 2.\overline{45}$.'
      - text: Subtract one from the other. What is $x$?
        checkpoint:
          options:
            - {text: '$\frac{243}{990}$', correct: true, feedback: 'The tails vanish and leave $990x = 243$.'}
            - {text: '$\frac{245}{990}$', feedback: 'Subtract the whole parts too: $245 - 2 = 243$.'}
            - {text: '$\frac{245}{999}$', feedback: 'That is $0.\overline{245}$, in which the 2 repeats as well.'}
      - text: Simplify to $x = \frac{27}{110}$, so $1 \div x = \frac{110}{27} = 4\frac{2}{27}$. A denominator of 999 reveals the block. Since $27 \times 37 = 999$, you get $\frac{2}{27} = \frac{74}{999} = 0.\overline{074}$.
      - text: The block 074 has three digits, so 16 full blocks use $16 \times 3 = 48$ places. The 49th digit is 0, and the 50th is 7.
        figure:
          type: table
          header: column
          altText: Places 1, 2 and 3 hold 0, 7 and 4. The block starts again at place 49, so place 50 holds 7.
          rows:
            - [Place, 1, 2, 3, …, 49, 50]
            - [Digit, 0, 7, 4, …, 0, {text: 7, fill: yellow}]
