body: |
  Draw each amount as a **bar**, and line the bars up on the left. Ana and Bo have 26 shells in all, and Ana has 6 more than Bo. Cut off her extra 6, and two equal boxes share 20, so Bo has 10 and Ana has 16.

  ### Why the boxes must be equal

  You cannot just halve 26, because the shares are different. Dividing works only on **equal** parts. The picture shows what to cut off, or fill in, to make the parts equal. Once you know one box, you know every bar.

  ### Times as many

  Draw the smaller amount as one box. "3 times as many" is 3 of those boxes. Then see which boxes your number covers:

  - The **total** covers $3 + 1 = 4$ boxes.
  - The **difference** covers $3 - 1 = 2$ boxes.

  Each box holds a whole number of shells, so this total must be a multiple of 4.

  ### Watch the gap

  When both bars grow or shrink by the same amount, the gap between them stays the same. If two bars start equal, and one loses 2 while the other loses 9, a gap of 7 opens.

  Giving is different. If Ana gives Bo 3 shells, her bar shrinks by 3 while his grows by 3. That closes a gap of **6**.

  ### Three amounts

  Measure every bar against the shortest one. The gap from shortest to longest is the two smaller gaps added together.

  If a clue says "the other two together", **join** those two into one long bar. Solve the two-bar puzzle, then split the long bar again.
figure:
  type: barModel
  altText: Ana's bar is a box of 10 and an extra 6. Bo's bar is a box of 10. Together they make 26.
  bars:
    - {name: Ana, fill: shade, parts: [{size: 10, text: 10}, {size: 6, text: 6, fill: yellow}], braces: [{text: extra, from: 1, above: true}]}
    - {name: Bo, fill: shade, parts: [{size: 10, text: 10}]}
  total: 26
widget:
  type: ratioBar
  bars: [{label: Kira, units: 4}, {label: Joel, units: 1}]
  unitValue: 2
  show: [difference]
  challenge:
    prompt: Kira has 4 times as many stamps as Joel. Change the boxes until she has 21 more than he does.
    success: The difference covers 3 boxes, not 4. So each box holds $21 \div 3 = 7$.
    difference: 21
recognitionCues:
  - You know a total and how much more one amount is than another.
  - The story says "twice as long" or "3 times as many".
  - One amount is compared with the others together.
commonMistakes:
  - Halving the total before cutting off the extra piece.
  - Dividing a total by 3 for "3 times as many". The two bars have 4 boxes.
  - Stopping at one box when the question asks for a longer bar or the total.
beginnerBody: |
  Ana and Bo have 10 apples in all. Ana has 2 more than Bo.

  Draw a **bar** for each child. Cut off the **extra** 2. That leaves 8.

  Now the bars are the **same**, so each is 4.

  Bo has 4 apples. Ana has $4 + 2 = 6$.
beginnerFigure:
  type: barModel
  altText: Ana's bar has 4 apples and 2 extra apples. Bo's bar has 4 apples. Together they have 10.
  bars:
    - {name: Ana, fill: light, parts: [{object: red-apple, count: 4}, {object: red-apple, count: 2, fill: yellow}], braces: [{text: extra, from: 4, above: true}]}
    - {name: Bo, fill: light, parts: [{object: red-apple, count: 4}]}
  total: 10
beginnerWidget:
  type: ratioBar
  bars: [{label: Kim, units: 1, extra: 3}, {label: Joe, units: 1}]
  unitValue: 2
  max: 8
  challenge:
    prompt: Kim has 3 more than Joe. Make them have 13 in all.
    success: Without the extra 3, there are 10. That is 5 in each box.
    total: 13
beginnerRecognitionCues:
  - You know how many there are in all.
  - One child has more than the other.
beginnerCommonMistakes:
  - Do not split in half right away. Cut off the extra first.
  - Check which bar the question asks about.
examples:
  - gradeBand: 1-2
    stem: Ty has 3 bags of plums. Jo has 1 bag. Every bag holds the same number. Ty has 10 more plums than Jo. How many plums does Ty have?
    steps:
      - text: Draw one box for each bag. The part of Ty's bar that sticks out is his 10 extra plums.
        figure:
          type: barModel
          altText: Ty has three boxes and Jo has one. Ty's last two boxes are marked 10 more.
          bars:
            - {name: Ty, fill: shade, parts: [{count: 1}, {count: 2, fill: yellow}], braces: [{text: 10 more, from: 1, above: true}]}
            - {name: Jo, fill: shade, parts: 1}
      - text: How many plums are in one box?
        checkpoint:
          options:
            - {text: '2', feedback: Ty has 2 extra boxes. They hold 10 plums together.}
            - {text: '5', correct: true, feedback: 'Two boxes make 10, and $5 + 5 = 10$.'}
            - {text: '10', feedback: The 10 extra plums fill two boxes.}
      - text: Ty has 3 boxes. He has $5 + 5 + 5 = 15$ plums.
        figure:
          type: barModel
          altText: Each of Ty's three boxes and Jo's one box holds 5.
          bars:
            - {name: Ty, fill: shade, parts: [5, {text: 5, count: 2, fill: yellow}], braces: [{text: 10 more, from: 1, above: true}]}
            - {name: Jo, fill: shade, parts: [5]}
  - gradeBand: 3-5
    stem: Hana folds 47 paper cranes in three days. On Saturday she folds 5 more than on Friday. On Sunday she folds twice as many as on Saturday. How many does she fold on Sunday?
    steps:
      - text: Friday has the fewest, so make it one box. Saturday is that box and 5 more.
        figure:
          type: barModel
          altText: Friday is one box. Saturday is one box and 5. Sunday is not filled in yet. The total is 47.
          bars:
            - &friday {name: Fri, fill: shade, parts: [{size: 8}]}
            - &saturday {name: Sat, fill: shade, parts: [{size: 8}, {size: 5, text: 5, fill: yellow}]}
            - {name: Sun, parts: [{size: 26, text: '?', dashed: true}]}
          total: 47
      - text: What goes in Sunday's bar?
        checkpoint:
          options:
            - {text: 2 boxes, feedback: That is twice Friday. Sunday is twice Saturday.}
            - {text: 2 boxes and 5, feedback: 'Copy all of Saturday''s bar twice, with its 5 each time.'}
            - {text: 2 boxes and 10, correct: true, feedback: Both the box and the 5 are doubled.}
      - text: Cut off the three 5s to leave only equal boxes. The 4 boxes hold $47 - 15 = 32$, so each holds $32 \div 4 = 8$.
        figure:
          type: barModel
          altText: Sunday is two copies of Saturday. The three bars have four boxes and three 5s, which total 47.
          bars:
            - *friday
            - *saturday
            - {name: Sun, fill: shade, parts: [{size: 8}, {size: 5, text: 5, fill: yellow}, {size: 8}, {size: 5, text: 5, fill: yellow}]}
          total: 47
      - text: On Sunday Hana folds $2 \times 8 + 10 = 26$ cranes.
  - gradeBand: 3-5
    stem: There are 5 times as many seals on a rock as in the water. Then 12 seals slide off the rock, and the two groups are equal. How many seals are there in all?
    steps:
      - text: Draw the start, with 1 box for the water and 5 for the rock. The rock is 4 boxes ahead.
        figure:
          type: barModel
          altText: The rock's bar has five equal boxes. The water's bar has one.
          bars:
            - {name: Rock, fill: shade, parts: 5}
            - {name: Water, fill: shade, parts: 1}
      - text: How many boxes must move to the water to make the bars equal?
        checkpoint:
          options:
            - {text: '2', correct: true, feedback: Moving half of the gap leaves 3 boxes in each bar.}
            - {text: '3', feedback: 'Each bar should end with 3, and the water has 1 already.'}
            - {text: '4', feedback: Then the water would have 5 boxes and the rock only 1.}
      - text: Those 2 boxes are the 12 seals that slid off. One box is $12 \div 2 = 6$ seals.
        figure:
          type: barModel
          altText: Two boxes, marked 12, have moved from the rock to the water. Each bar now has three boxes of 6.
          bars:
            - {name: Rock, fill: shade, parts: [{text: 6, count: 3}, {count: 2, dashed: true}]}
            - {name: Water, fill: shade, parts: [6, {text: 6, count: 2, fill: yellow}], braces: [{text: 12, from: 1}]}
      - text: The two bars have 6 boxes, so there are $6 \times 6 = 36$ seals.
  - gradeBand: 6-8
    stem: Zoe's and Raj's ribbons are 111 cm long together. Zoe cuts hers into 3 equal pieces, and Raj cuts his into 5. One of her pieces and one of his measure 27 cm together. How long was Zoe's ribbon?
    steps:
      - text: Her pieces need not match his, so draw two sizes of box. You know neither size, but you know that a **pair**, one of each, makes 27.
        figure:
          type: barModel
          altText: Zoe's bar has three boxes marked Z. Raj's has five longer boxes marked R. The total is 111.
          bars:
            - {name: Zoe, parts: [{size: 12, text: Z, count: 3}]}
            - {name: Raj, parts: [{size: 15, text: R, count: 5}]}
          total: 111
      - text: Take away 3 pairs, and $111 - 3 \times 27 = 30$ cm remain. Which boxes are those?
        checkpoint:
          options:
            - {text: 2 of Raj's, correct: true, feedback: The pairs use all 3 of Zoe's boxes and 3 of Raj's 5.}
            - {text: All 5 of Raj's, feedback: Each pair takes one of his boxes too.}
            - {text: One of each, feedback: That would be another pair of 27. Zoe has no fourth box.}
      - text: So each of Raj's pieces is $30 \div 2 = 15$ cm, and each of Zoe's is $27 - 15 = 12$ cm.
        figure:
          type: barModel
          altText: Zoe's three boxes are 12 each. Raj's five boxes are 15 each, and his last two are marked 30.
          bars:
            - {name: Zoe, parts: [{size: 12, text: 12, count: 3}]}
            - {name: Raj, parts: [{size: 15, text: 15, count: 5}], braces: [{text: 30, from: 3}]}
          total: 111
      - text: Zoe's ribbon was $3 \times 12 = 36$ cm long.
