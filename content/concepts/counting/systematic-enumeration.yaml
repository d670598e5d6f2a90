body: |
  How many two-digit numbers can you make from the cards 2, 5 and 8? **Hold the first card still** and try each other card after it. Only then change the first card, and you get all 6 numbers in order.

  ### Why nothing goes missing

  In an **organized list**, every answer has just one place, like a word in a dictionary. So a gap or a repeat is easy to see. When you have tried every first choice, you know that you are done.

  ### Draw a tree

  When each choice depends on the one before, draw a branch for every move that is allowed. Some branches split more than others, and some reach a **dead end**. Count only those that get to the finish.

  ### Decide what is different

  - If order does not matter, write each answer from small to large. List 1, 2, 4 and never 2, 1, 4.
  - If turning a ring of numbers does not make it new, always read it clockwise from its smallest number. When that number appears twice, check for repeats.
  - If you need different **results**, cross out repeats. Both $1 + 4$ and $2 + 3$ give the one total 5.

  ### Shorten a long list

  Before you write, ask what the rules force. Then sort by the choice with the fewest options, often the biggest or the smallest piece. One long search becomes a few short lists.

  Two lists may be twins. If Ana and Ben follow the same rules, as many orders start with Ben as with Ana. Write one list and double its count.
figure:
  type: tree
  altText: A tree. The first card 2 leads to 25 and 28, the first card 5 to 52 and 58, and the first card 8 to 82 and 85.
  direction: right
  root:
    - .
    - [{text: 2, fill: yellow}, {text: 5, note: 25}, {text: 8, note: 28}]
    - [{text: 5, fill: yellow}, {text: 2, note: 52}, {text: 8, note: 58}]
    - [{text: 8, fill: yellow}, {text: 2, note: 82}, {text: 5, note: 85}]
widget:
  type: organizedList
  cards: '4479'
  size: 2
  challenge:
    prompt: Make every two-digit number that you can. Try going from smallest to largest.
    success: Three numbers start with 4, two with 7 and two with 9. An organized list works even when its groups are not equal.
    found: 7
recognitionCues:
  - The question asks how many ways, and the answer looks small enough to write out.
  - What you may do next depends on what you just did.
  - You must find how many different totals, lengths or sets are possible.
commonMistakes:
  - Writing answers as they come to mind, with no way to tell when to stop.
  - Changing the first choice before trying everything that goes with it.
  - Counting two ways that give the same result when the question asks for different results.
  - Skipping the ends of the list, such as zero or two equal numbers.
beginnerBody: |
  Pick one hat and one animal. How many ways are there?

  **Keep one thing the same.** Try the crown on each animal. That is 3 ways.

  Now change the hat. Try the cap on each animal. That is 3 more.

  $$3 + 3 = 6$$

  Going **in order** finds every way.
beginnerFigure:
  type: scene
  altText: A bear, a panda and a cat each wear a crown. Below, the same three animals each wear a cap.
  items:
    - {object: bear, at: [0, 2]}
    - {object: crown, at: [0, 2.6], scale: 0.75}
    - {object: panda, at: [1.5, 2]}
    - {object: crown, at: [1.5, 2.6], scale: 0.75}
    - {object: cat-face, at: [3, 2]}
    - {object: crown, at: [3, 2.6], scale: 0.75}
    - {object: bear, at: [0, 0]}
    - {object: billed-cap, at: [0, 0.5], scale: 0.75}
    - {object: panda, at: [1.5, 0]}
    - {object: billed-cap, at: [1.5, 0.5], scale: 0.75}
    - {object: cat-face, at: [3, 0]}
    - {object: billed-cap, at: [3, 0.5], scale: 0.75}
beginnerWidget:
  type: organizedList
  cards: '123'
  size: 2
  challenge:
    prompt: Tap two cards to make a number. Find them all. Start with the 1.
    success: Each card starts 2 numbers. That makes $2 + 2 + 2 = 6$.
    found: 6
beginnerRecognitionCues:
  - The question asks, “How many ways?”
  - You can pick or share things in more than one way.
beginnerCommonMistakes:
  - Do not stop early. Finish one group before the next.
  - Do not count the same answer twice.
examples:
  - gradeBand: 1-2
    stem: Uma picks 5 flowers. Some are tulips and the rest are sunflowers. She has at least one of each. How many different bunches could she have?
    figure:
      type: scene
      altText: A tulip and a sunflower.
      rows:
        - [{object: tulip, caption: Tulip}, _, {object: sunflower, caption: Sunflower}]
    steps:
      - text: Go in order, so no bunch gets lost. Start with just 1 tulip. Then 4 are sunflowers.
        figure:
          type: scene
          altText: One tulip and four sunflowers.
          size: 38
          rows:
            - [tulip, 4 sunflower]
      - text: The next bunch has 2 tulips. How many sunflowers does it have?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: One more tulip means one less sunflower.}
            - {text: '4', feedback: That makes 6 flowers. Uma picks only 5.}
      - text: Keep going with 3 tulips, then 4. Stop there. With 5 tulips she would have no sunflower.
        figure:
          type: scene
          altText: Four bunches of five flowers, with 1, 2, 3 and 4 tulips.
          size: 38
          rows:
            - [tulip, 4 sunflower]
            - [2 tulip, 3 sunflower]
            - [3 tulip, 2 sunflower]
            - [4 tulip, sunflower]
      - text: Count the rows. Uma could have **4** different bunches.
  - gradeBand: 1-2
    stem: Kip picks two of these toy ducks. He adds their numbers. How many **different** totals could he get?
    figure:
      type: scene
      altText: Four ducks with the numbers 1, 2, 4 and 5.
      rows:
        - [duck 1, duck 2, duck 4, duck 5]
    steps:
      - text: Keep the 1. Try it with each other duck. Kip gets $1 + 2 = 3$, $1 + 4 = 5$ or $1 + 5 = 6$.
      - text: Now keep the 2. Which pair is new?
        checkpoint:
          options:
            - {text: 2 and 1, feedback: Those are the same ducks as 1 and 2.}
            - {text: 2 and 4, correct: true, feedback: Try only bigger numbers. Then each pair is new.}
      - text: Next comes 2 and 5. The last pair is 4 and 5. Look at the totals. The 6 is there twice.
        figure:
          type: table
          altText: The six sums in order. Both 1 plus 5 and 2 plus 4 make 6.
          rows:
            - [Keep 1, Keep 2, Keep 4]
            - [1 + 2 = 3, {text: 2 + 4 = 6, fill: yellow}, 4 + 5 = 9]
            - [1 + 4 = 5, 2 + 5 = 7, '']
            - [{text: 1 + 5 = 6, fill: yellow}, '', '']
      - text: Kip could get 3, 5, 6, 7 or 9. That is **5** different totals.
  - gradeBand: 3-5
    stem: Suri uses all 12 of her blocks to build a staircase of three towers. Each tower is taller than the one on its left. How many different staircases can she build, including this one?
    figure:
      type: grid
      altText: Three towers that are 1, 5 and 6 blocks tall.
      rows: ['__#', '_##', '_##', '_##', '_##', '###']
      cell: 26
    steps:
      - text: Sort by the short tower, because it has the fewest options. First hold it at 1. Grow the middle tower one block at a time, and give the rest to the tall one.
        figure:
          type: table
          altText: With a short tower of 1, the other two are 2 and 9, 3 and 8, 4 and 7, or 5 and 6.
          rows:
            - [Short is 1]
            - ['1, 2, 9']
            - ['1, 3, 8']
            - ['1, 4, 7']
            - ['1, 5, 6']
      - text: Now hold the short tower at 2. How many staircases start that way?
        checkpoint:
          options:
            - {text: '1', feedback: 'After 2, 3, 7, the middle tower can still grow.'}
            - {text: '2', correct: true, feedback: 'They are 2, 3, 7 and 2, 4, 6.'}
            - {text: '3', feedback: 'In 2, 5, 5, the last tower is not taller than the middle one.'}
      - text: A short tower of 3 gives only 3, 4, 5. A short tower of 4 needs at least $4 + 5 + 6 = 15$ blocks, so the list is finished.
        figure:
          type: table
          altText: Four staircases start with 1, two start with 2 and one starts with 3.
          rows:
            - [Short is 1, Short is 2, Short is 3]
            - ['1, 2, 9', '2, 3, 7', '3, 4, 5']
            - ['1, 3, 8', '2, 4, 6', '']
            - ['1, 4, 7', '', '']
            - ['1, 5, 6', '', '']
      - text: Suri can build $4 + 2 + 1 = 7$ staircases.
  - gradeBand: 3-5
    stem: Ivy's toy robot shows the number 1. One button adds 3 to its number, and the other button doubles it. In how many different ways can she press buttons to reach exactly 10?
    steps:
      - text: Each press depends on the number before it, so draw a tree. The first press makes $1 + 3 = 4$ or $1 \times 2 = 2$.
      - text: Finish one branch at a time. From 4 she gets 7 or 8. Adding 3 to the 7 makes 10. The 8 is a dead end, because both buttons go past 10.
        figure:
          type: tree
          altText: From 1, branches lead to 4 and 2. From 4, one branch goes through 7 to 10, and the other stops at 8.
          direction: right
          root:
            - 1
            - &branchFromFour [4, [7, &reachedTen {text: 10, fill: yellow}], &deadEnd {text: 8, fill: gray, note: stuck}]
            - {text: 2, note: '?'}
      - text: Now follow the other branch. How many ways lead from 2 to 10?
        checkpoint:
          options:
            - {text: '1', feedback: From 2 she can get 5 or 4. Follow both to the end.}
            - {text: '2', correct: true, feedback: 'One goes through 5, and the other through 4 and 7.'}
            - {text: '4', feedback: 'Two of those four branches stop at 8. Dead ends do not count.'}
      - text: Count only the branches that end at 10. Ivy has $1 + 2 = 3$ ways.
        figure:
          type: tree
          altText: The whole tree. Three branches reach 10, and three stop at 8.
          direction: right
          root:
            - 1
            - *branchFromFour
            - [2, [5, *deadEnd, *reachedTen], *branchFromFour]
  - gradeBand: 6-8
    stem: A safe's code has four different digits from 1 through 6. Digits that are next to each other differ by at least 3. How many codes are possible?
    steps:
      - text: The options change with every digit, so draw a tree. Starting with 1, the branches 14 and 163 are dead ends, and 2 branches finish.
        figure:
          type: tree
          altText: From 1, the branch to 4 stops, and so does the branch through 6 to 3. The codes 1526 and 1625 finish.
          direction: right
          root:
            - 1
            - {text: 4, fill: gray, note: stuck}
            - [5, [2, {text: 6, fill: yellow, note: 1526}]]
            - [6, [2, {text: 5, fill: yellow, note: 1625}], {text: 3, fill: gray, note: stuck}]
      - text: Starting with 2 gives 2514, 2516, 2614 and 2615. How many codes start with 3?
        figure:
          type: tree
          altText: From 2, the codes 2514, 2516, 2614 and 2615 finish. The branch through 6 to 3 stops.
          direction: right
          root:
            - 2
            - [5, [1, {text: 4, fill: yellow, note: 2514}, {text: 6, fill: yellow, note: 2516}]]
            - [6, [1, {text: 4, fill: yellow, note: 2614}, {text: 5, fill: yellow, note: 2615}], {text: 3, fill: gray, note: stuck}]
        checkpoint:
          options:
            - {text: '1', feedback: 'Only 6 can follow 3, but the tree splits after that.'}
            - {text: '2', feedback: The branch 361 can end in two ways.}
            - {text: '3', correct: true, feedback: 'They are 3614, 3615 and 3625.'}
      - text: The other three trees are mirror images. Swapping 1 with 6, 2 with 5 and 3 with 4 keeps every difference, so 1526 becomes 6251.
      - text: There are $2 \times (2 + 4 + 3) = 18$ codes.
  - gradeBand: 6-8
    stem: Noor stacks 72 sugar cubes into one solid rectangular block, with no edge more than 12 cubes long. Turning a block does not make it different. How many blocks are possible?
    steps:
      - text: The three edges multiply to 72. Turning only changes their order, so always write them from shortest to longest, and sort by the shortest.
      - text: With a shortest edge of 1, the other two multiply to 72. Only $6 \times 12$ and $8 \times 9$ are short enough. With 2, they are $3 \times 12$, $4 \times 9$ or $6 \times 6$.
      - text: With a shortest edge of 3, the other two multiply to 24. How many new blocks does that give?
        checkpoint:
          options:
            - {text: '2', correct: true, feedback: 'They are 3, 3, 8 and 3, 4, 6.'}
            - {text: '3', feedback: 'The block 3, 2, 12 is already listed as 2, 3, 12.'}
            - {text: '4', feedback: 'Of the four factor pairs of 24, two have an edge shorter than 3.'}
      - text: A shortest edge of 4 leaves 18, which has no pair of factors that are both at least 4. From 5 on, a block needs at least $5^3 = 125$ cubes.
        figure:
          type: table
          altText: Two blocks have a shortest edge of 1, three have a shortest edge of 2, and two have a shortest edge of 3.
          title: Shortest edge
          rows:
            - [1, 2, 3]
            - ['1, 6, 12', '2, 3, 12', '3, 3, 8']
            - ['1, 8, 9', '2, 4, 9', '3, 4, 6']
            - ['', '2, 6, 6', '']
      - text: The list is complete, with $2 + 3 + 2 = 7$ blocks.
