body: |
  Adding joins two amounts, and subtracting finds the **gap** between them. Ana has 10 stickers and Raj has 4, so the gap is $10 - 4 = 6$. To make them equal, Ana gives Raj only **half** of the gap.

  ### Parts make a whole

  If you know the parts, add them. If you know the whole and one part, subtract to find the other part. If a box has room for 12 crayons and holds 7, then $12 - 7 = 5$ are missing.

  When a story has two kinds of things, keep a separate count for each.

  ### Why giving counts twice

  If Ana loses a sticker, the gap shrinks by 1. If she **gives** it to Raj, she goes down 1 and he goes up 1, so the gap shrinks by 2.

  Their total stays the same, because the sticker has only moved.

  ### Set the extra aside

  Two piles hold 20 cards, and one has 4 more than the other. Put those 4 aside, and the other 16 split evenly. The piles hold 8 and 12.

  ### Follow the changes

  You often do not need the totals. Winning 39 points and then losing 37 is the same as winning 2. Match each up with a down of nearly the same size, and keep only the small differences.

  If you end where you began, all the ups together equal all the downs.
figure:
  type: barModel
  altText: Ana's bar has 10 boxes and Raj's has 4, a gap of 6. Her last 3 boxes would fill 3 dashed boxes on his bar, leaving 7 each.
  bars:
    - {name: Ana, parts: [{count: 7}, {count: 3, fill: yellow}], braces: [{text: gap of 6, from: 4, to: 10, above: true}]}
    - {name: Raj, fill: shade, parts: [{count: 4}, {count: 3, dashed: true}], braces: [{text: gets 3, from: 4, to: 7}]}
widget:
  type: ratioBar
  bars: [{label: Ana, extra: 17}, {label: Raj, extra: 9}]
  show: [difference, total]
  adjustable: [moved]
  challenge:
    prompt: Now Ana is 8 ahead. Move stickers until **Raj** is 4 ahead.
    success: Each sticker changes the gap by 2. It took 4 to tie and 2 more to put Raj 4 ahead.
    first: 11
recognitionCues:
  - The problem asks "how many more" or "how many are left".
  - One person gives some to another, or two amounts must become equal.
  - A score or a height goes up and down several times.
commonMistakes:
  - Giving away the whole gap. That only swaps who has more.
  - Adding just because you see the word "more". First ask who has more.
  - Taking a gift away from the giver and forgetting to add it to the other person.
beginnerBody: |
  Ana has 6 apples. Raj has 2. Ana has 4 **more**. That is the **gap**.

  $$6 - 2 = 4$$

  Ana gives Raj one apple. She goes down 1. He goes up 1. So the gap gets smaller by **2**.

  To make them the same, give **half** of the gap.
beginnerFigure:
  type: scene
  altText: Ana has a row of 6 apples and Raj has a row of 2. A ring goes around Ana's 4 extra apples.
  align: left
  rows:
    - [Ana, 2 red-apple, {group: [4 red-apple], in: loop, columns: 4}]
    - [Raj, 2 red-apple]
beginnerWidget:
  type: mean
  values: [8, 2]
  showMean: false
  challenge:
    prompt: One tower has 6 more blocks. Move blocks until the towers match.
    success: The gap was 6, but the tall tower gave up only 3.
    level: true
beginnerRecognitionCues:
  - Things come, go or are given away.
  - Two kids must have the same number.
beginnerCommonMistakes:
  - Do not give away the whole gap. Give half.
  - When one kid gives, the other kid gets. Change both numbers.
examples:
  - gradeBand: 1-2
    stem: Some birds sit in a tree. Then 7 more land, and 4 fly away. Now there are 11. How many birds were there at first?
    steps:
      - text: We do not know the start. So look at what changed. 7 birds came, and 4 flew away.
        figure:
          type: scene
          altText: Seven birds, with four of them crossed out.
          rows: [[3 bird, {object: bird, count: 4, crossed: true}]]
      - text: How did the number of birds change?
        checkpoint:
          options:
            - {text: 3 fewer, feedback: 'More birds came than flew away, so the number went up.'}
            - {text: 3 more, correct: true, feedback: 'There are $7 - 4 = 3$ more birds now.'}
            - {text: 11 more, feedback: The 4 birds flew away. Take them away from 7.}
      - text: So 11 is 3 more than the start. At first there were $11 - 3 = 8$ birds.
        figure:
          type: scene
          altText: A group of 8 birds at first and a group of 3 more.
          rows:
            - - {group: [8 bird], in: loop, columns: 4, caption: At first}
              - +
              - {group: [3 bird], in: loop, columns: 2, caption: 3 more}
  - gradeBand: 1-2
    stem: Kit has 11 cookies. Lu has 3. Kit eats 2. Then she gives Lu some, so they have the same number. How many does she give?
    figure:
      type: scene
      altText: Kit's box has 11 cookies. Lu's box has 3.
      rows:
        - - {group: [11 cookie], in: box, columns: 4, caption: Kit}
          - {group: [3 cookie], in: box, columns: 2, caption: Lu}
    steps:
      - text: The cookies that Kit eats do not go to Lu. Kit has $11 - 2 = 9$ left. Lu still has 3.
      - text: Line them up to see the gap. Kit has $9 - 3 = 6$ more.
        figure:
          type: grid
          altText: Kit's row has 9 cookies and Lu's has 3. Kit's 6 extra cookies are marked.
          rows: ['cccxxxxxx', 'ccc______']
          legend: &cookieLegend {c: cookie, x: {object: cookie, fill: shade}}
          left: [Kit, Lu]
      - text: How many of the 6 extra cookies should Kit give?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: She gives half and keeps half.}
            - {text: '4', feedback: Then Kit has 5 and Lu has 7. That is too many.}
            - {text: '6', feedback: Then Lu has 9 and Kit has only 3.}
      - text: Kit gives **3 cookies**. Now they both have 6.
        figure:
          type: grid
          altText: Kit and Lu each have a row of 6 cookies.
          rows: ['cccxxx', 'cccxxx']
          legend: *cookieLegend
          left: [Kit, Lu]
  - gradeBand: 3-5
    stem: The top shelf has 14 more books than the bottom shelf. Omar moves 10 books from the top to the bottom. Then he takes 2 from the bottom shelf to school. Which shelf has more now, and by how many?
    figure:
      type: barModel
      altText: The top shelf's bar is 14 longer than the bottom shelf's bar.
      bars:
        - {name: Top, parts: [{size: 16}, {size: 14, text: 14, fill: yellow}]}
        - {name: Bottom, fill: shade, parts: [{size: 16}]}
    steps:
      - text: We cannot count the books, so follow the gap. Each book that moves changes it by 2.
      - text: How many books has Omar moved when the shelves are tied?
        checkpoint:
          options:
            - {text: '7', correct: true, feedback: 'The top loses 7 and the bottom gains 7, which closes a gap of 14.'}
            - {text: They never tie, feedback: 'He does not need to move 14. Each book lowers one shelf and raises the other.'}
      - text: He moves $10 - 7 = 3$ more books after the tie. The top loses 3 and the bottom gains 3, so the bottom is $3 + 3 = 6$ ahead.
        figure:
          type: barModel
          altText: The bottom shelf's bar is now 6 longer than the top shelf's bar.
          bars:
            - {name: Top, parts: [{size: 20}]}
            - {name: Bottom, fill: shade, parts: [{size: 20}, {size: 6, text: 6, fill: yellow}]}
      - text: He takes 2 books to school. What happens to the gap of 6?
        checkpoint:
          options:
            - {text: It shrinks by 4, feedback: 'These books do not go to the top shelf, so each counts only once.'}
            - {text: It shrinks by 2, correct: true, feedback: Only one shelf changes this time.}
      - text: The **bottom shelf** has $6 - 2 = 4$ more books.
  - gradeBand: 3-5
    stem: Wen and Gus picked 46 plums in all. If Wen gave Gus 4 plums, she would still have 2 more than he would. How many plums did Wen pick?
    steps:
      - text: We know the total. If we also find the gap, we can set it aside and split the rest evenly.
      - text: How many more plums than Gus did Wen pick?
        checkpoint:
          options:
            - {text: '6', feedback: 'Giving 4 plums closes the gap by 8, not by 4.'}
            - {text: '8', feedback: Then the gift would make them equal. Wen would still be 2 ahead.}
            - {text: '10', correct: true, feedback: 'The gift would close 8 of the gap, and 2 would remain.'}
      - text: Set Wen's 10 extra plums aside. The other $46 - 10 = 36$ make two equal parts of 18.
        figure:
          type: barModel
          altText: Wen has 18 and 10 more. Gus has 18. The total is 46.
          bars:
            - {name: Wen, parts: [{size: 18, text: 18}, {size: 10, text: 10, fill: yellow}]}
            - {name: Gus, fill: shade, parts: [{size: 18, text: 18}]}
          total: 46
      - text: Wen picked $18 + 10 = 28$ plums.
