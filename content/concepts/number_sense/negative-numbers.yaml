body: |
  The number line keeps going to the left of zero, into the **negative** numbers. To measure across zero, stop there on the way. From $-3$ to 5 is 3 steps and then 5 more, so the distance is 8.

  ### A mirror at zero

  The numbers $-4$ and 4 are **opposites**. Zero is halfway between them, and they cancel: $-4 + 4 = 0$. In a long sum, look for such pairs first.

  The **absolute value** of a number is its distance from zero, so $|-4| = 4$. Farther left is always less, so $-9 < -4$.

  ### Gains and penalties

  Think of a negative number as a penalty. Adding a penalty lowers your score: $2 + (-5) = -3$.

  If the penalty is taken away again, your score goes back up: $-3 - (-5) = 2$. **Subtracting a number adds its opposite.**

  ### Why two negatives multiply to a positive

  Three penalties of 2 points change your score by $3 \times (-2) = -6$. Taking away three such penalties does the opposite: $(-3) \times (-2) = 6$.

  Each negative factor flips a product to the other side of zero. So, if no factor is 0, **count the negative factors**. An even count gives a positive product, and an odd count gives a negative one. Division follows the same rule.
figure:
  type: numberLine
  altText: A jump of 3 goes from negative 3 to 0, and a jump of 5 goes on to 5.
  min: -4
  max: 6
  points: [-3, 5]
  jumps: [{from: -3, to: 0, text: 3}, {from: 0, to: 5, text: 5}]
widget:
  type: numberLine
  min: -8
  max: 8
  a: 3
  b: 1
  show: distance
  adjustable: [b]
  challenge:
    prompt: Move the blue dot until it is 9 away from 3.
    success: It takes 3 steps to reach zero, and the other 6 go below it, to $-6$.
    distance: 9
recognitionCues:
  - A temperature, level or score drops below zero.
  - You need the greatest or least result from numbers with mixed signs.
  - A long sum runs through zero, or you see absolute value bars.
commonMistakes:
  - Thinking that $-9$ is greater than $-4$ because 9 is greater than 4.
  - Finding the distance from $-3$ to 5 as $5 - 3$. Across zero, the two parts add.
  - Skipping the negative numbers when you want the greatest product. Two of them multiply to a positive.
  - Forgetting 0 when you count the integers in a range.
examples:
  - gradeBand: 3-5
    stem: At 6 AM, it is $-11$ degrees at a ski hut. The temperature rises by the same amount every hour and reaches 7 degrees at noon. What was it at 8 AM?
    figure:
      type: numberLine
      altText: A number line with 6 AM at negative 11 and noon at 7.
      min: -12
      max: 8
      labels: [-11, 0, 7]
      points: [{at: -11, text: 6 AM}, {at: 7, text: Noon}]
    steps:
      - text: To find the rise in one hour, first find the whole rise. It crosses zero, so measure it in two parts.
      - text: How many degrees does the temperature rise by noon?
        checkpoint:
          options:
            - {text: '4', feedback: It takes 11 degrees just to reach zero.}
            - {text: '18', correct: true, feedback: It rises 11 to reach zero and then 7 more.}
            - {text: '19', feedback: 'Count the steps, not the marks. Zero adds no extra step.'}
      - text: That takes 6 hours, so each hour adds $18 \div 6 = 3$ degrees. By 8 AM, it has moved 6 degrees toward zero.
        figure:
          type: numberLine
          altText: Two jumps of 3 go to the right from negative 11.
          min: -12
          max: 8
          labels: [-11, -8, -5, 0, 7]
          points: [-11, -5, 7]
          jumps: [{from: -11, to: -8, text: '+3'}, {from: -8, to: -5, text: '+3'}]
      - text: At 8 AM it was $-11 + 6 = -5$ degrees.
  - gradeBand: 3-5
    stem: In a mine, ground level is 0, and the levels below it are negative. An elevator starts at level 2. It goes down 6 levels, up 3, down 5, up 4 and up 5. How many levels apart are its highest and lowest stops?
    steps:
      - text: The moves are changes, not levels, so follow them in order. Going down 6 takes 2 levels to reach the ground and 4 more below it.
        figure:
          type: numberLine
          altText: A jump of 6 to the left goes from 2 to negative 4.
          min: -7
          max: 4
          points: [2, -4]
          jumps: [{from: 2, to: -4, text: down 6}]
      - text: From level $-4$, the elevator goes up 3. Where does it stop?
        checkpoint:
          options:
            - {text: $-1$, correct: true, feedback: It is still one level below the ground.}
            - {text: $-7$, feedback: That is deeper still. Going up moves toward zero.}
            - {text: $1$, feedback: It would need 4 levels just to reach the ground.}
      - text: The next stops are $-1 - 5 = -6$, then $-6 + 4 = -2$, then $-2 + 5 = 3$. The lowest of all is $-6$ and the highest is 3.
      - text: They are on opposite sides of zero, so they are $6 + 3 = 9$ levels apart.
        figure:
          type: numberLine
          altText: The stops are negative 6, negative 4, negative 2, negative 1 and 3. The lowest is 6 from zero and the highest is 3 from zero.
          min: -7
          max: 4
          points: [-6, -4, -2, -1, 3]
          jumps: [{from: -6, to: 0, text: 6}, {from: 0, to: 3, text: 3}]
  - gradeBand: 6-8
    stem: Kaya multiplies three of these cards to get the greatest product she can. She puts them back, and Dov multiplies three to get the least product he can. What is Kaya's product minus Dov's?
    figure:
      type: scene
      altText: Five cards with negative 7, negative 4, negative 1, 3 and 5.
      rows: [[card −7, card −4, card −1, card 3, card 5]]
    steps:
      - text: Settle the sign first, then the size. A positive product needs zero or two negative cards. Only two cards are positive, so Kaya takes two negatives and gets $(-7) \times (-4) \times 5 = 140$.
        figure:
          type: scene
          altText: Kaya's cards are negative 7, negative 4 and 5.
          rows: [[yellow card −7, yellow card −4, card −1, card 3, yellow card 5]]
      - text: Which cards give the least product?
        checkpoint:
          options:
            - {text: '$-7$, $-4$ and $-1$', feedback: 'The least cards give $-28$, but another product lies farther below zero.'}
            - {text: '$-1$, $3$ and $5$', feedback: 'That gives $-15$, which is close to zero. Least means farthest left.'}
            - {text: '$-7$, $3$ and $5$', correct: true, feedback: 'One negative card sets the sign, and the product is $-105$.'}
      - text: Subtracting a negative number adds its opposite. The difference is $140 - (-105) = 245$.
        figure:
          type: numberLine
          altText: From negative 105 to 0 is 105, and from 0 to 140 is 140.
          min: -105
          max: 140
          step: 35
          labels: [-105, 0, 140]
          points: [-105, 140]
          jumps: [{from: -105, to: 0, text: 105}, {from: 0, to: 140, text: 140}]
  - gradeBand: 6-8
    stem: A lemonade stand makes a profit of $-20$ dollars on its first day, $-19$ on its second, and one dollar more each day after that. After one day with a positive profit, its total so far is $-57$ dollars. How many days has it been open?
    steps:
      - text: Do not add the days in order. Each profit cancels an earlier loss, 1 with $-1$, 2 with $-2$, and so on. Only the largest losses are still unmatched.
      - text: Since $-20 + (-19) + (-18) = -57$, exactly those three are unmatched. What is the profit on the last day?
        checkpoint:
          options:
            - {text: 3 dollars, feedback: That would cancel only the three smallest losses.}
            - {text: 17 dollars, correct: true, feedback: Everything from $-17$ through 17 adds up to 0.}
            - {text: 18 dollars, feedback: 'That would cancel $-18$ too, leaving $-39$.'}
      - text: So the profits run from $-20$ through 17. There are 20 negative days, 17 positive days and one day at zero.
        figure:
          type: table
          altText: Three days from negative 20 to negative 18 total negative 57. The next 17 days cancel the last 17, with one day at zero between them.
          rows:
            - [Profits, Days, Sum]
            - [−20 to −18, 3, {text: −57, fill: yellow}]
            - [−17 to −1, 17, cancels]
            - [0, 1, 0]
            - [1 to 17, 17, cancels]
      - text: The stand has been open for $20 + 17 + 1 = 38$ days.
