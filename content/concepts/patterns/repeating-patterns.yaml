body: |
  A repeating pattern is one **group** copied again and again. To find the 14th shape here, skip three whole groups of 4 and count 2 more. The 14th shape is a square, just like the 2nd.

  ### Why you can skip

  After a whole group, the pattern is back at its start. So a jump of whole groups, forward or backward, always lands on the same shape.

  For the 51st shape, divide: $51 = 12 \times 4 + 3$. The **remainder** 3 points to the third shape, a circle. No remainder means the last shape of a group.

  ### Count by groups

  Every group adds the same amount, whether you count stars or inches. Multiply for the whole groups, then go through the leftover piece by hand. The first 51 shapes hold $12 + 1 = 13$ stars.

  Look at the **joins** too. A heart touches a star only where two groups meet, and 12 groups have 11 joins.

  ### Two patterns at once

  One pattern starts over after 4, 8 and 12 shapes. Another starts over after 3, 6, 9 and 12. Both are back at the start after 12, so together they make one longer pattern. Write out those 12 once.

  ### When the group is hidden

  If a group has just one star, any two stars are whole groups apart. If some stars are 10 apart and others 15 apart, the group's length must go into both. That points to a group of 5.

  Counts are clues too. Say beads repeat in fours, and 7 of the first 9 are black. That is two groups and one bead. The only way is $3 + 3 + 1 = 7$, so each group has 3 black beads and starts with a black one.
figure:
  type: scene
  altText: Fourteen numbered shapes in rows of four, repeating star, square, circle, heart. Shapes 2, 6, 10 and 14 line up, and all are squares.
  align: left
  size: 56
  rows:
    - [star 1, square 2, circle 3, heart 4]
    - [star 5, square 6, circle 7, heart 8]
    - [star 9, square 10, circle 11, heart 12]
    - [star 13, square 14]
widget:
  type: remainderClock
  cycle: {shapes: [star, circle, circle, triangle, square]}
  max: 40
  challenge:
    prompt: These five shapes repeat. Stop on the 6th triangle of the pattern.
    success: Five whole groups hold 5 triangles. The next one is 4 shapes later, at $5 \times 5 + 4 = 29$.
    count: 29
recognitionCues:
  - Beads, letters, moves or turns come “again and again” in the same order.
  - The question is about a spot too far along to draw.
  - Two patterns of different lengths run side by side.
commonMistakes:
  - Picking the first shape when there is no remainder. A group has just ended, so it is the last shape.
  - Counting the whole groups and forgetting the leftover piece.
  - Finishing the last group when the story stops partway through it.
beginnerBody: |
  Star, circle, heart. Then it starts over! The part that repeats is the **group**.

  This group has 3 shapes. Jump 3 ahead or 3 back, and you land on the **same shape**. The hearts are at 3, 6 and 9.

  After the last shape of a group comes the first shape again.
beginnerFigure:
  type: grid
  altText: Nine shapes numbered 1 to 9, in three outlined groups of star, circle, heart. The hearts are at 3, 6 and 9.
  rows: ['schschsch']
  legend: {s: star, c: circle, h: {shape: heart, fill: cream}}
  regions: ['AAABBBCCC']
  bottom: [1, 2, 3, 4, 5, 6, 7, 8, 9]
beginnerWidget:
  type: remainderClock
  cycle: {shapes: [star, circle, square]}
  max: 10
  challenge:
    prompt: You are on the first star. Keep going, and stop on the third star.
    success: The stars are at 1, 4 and 7. A star comes back every 3 steps.
    count: 7
beginnerRecognitionCues:
  - The same things come again and again.
  - Friends take turns in the same order.
beginnerCommonMistakes:
  - Find the whole group first. It can have two of the same thing.
  - A row can start or stop in the middle of a group. Count that part too.
examples:
  - gradeBand: 1-2
    stem: Lena lines up fruit in this pattern. She stops when she has 14 fruits in all. How many are bananas?
    figure:
      type: scene
      altText: A row that goes apple, banana, banana, pear, apple, banana, banana, pear, and so on.
      rows:
        - [red-apple, 2 banana, pear, red-apple, 2 banana, pear, …]
    steps:
      - text: Find where the pattern starts over. How many fruits are in one group?
        checkpoint:
          options:
            - {text: '3', feedback: 'There are 3 kinds of fruit, but the banana comes twice.'}
            - {text: '4', correct: true, feedback: 'Apple, banana, banana, pear. Then it starts over.'}
      - text: 'Count by groups: 4, 8, 12. Lena needs 2 more fruits to make 14.'
        figure:
          type: grid
          altText: Three groups of apple, banana, banana, pear make 12 fruits. Two more boxes are empty.
          rows: ['abbp', 'abbp', 'abbp', '??__']
          legend: &fruit {a: red-apple, b: banana, p: pear}
          right: [4, 8, 12, '']
      - text: How many of those last 2 fruits are bananas?
        checkpoint:
          options:
            - {text: '1', correct: true, feedback: A new group starts with an apple. Then comes one banana.}
            - {text: '2', feedback: A new group does not start with a banana. Look at the first fruit in each row.}
      - text: Each whole group has 2 bananas, and there is 1 more. That is $2 + 2 + 2 + 1 = 7$ bananas.
        figure:
          type: grid
          altText: The three whole groups have 2 bananas each. The last row has an apple and 1 banana.
          rows: ['abbp', 'abbp', 'abbp', 'ab__']
          legend: *fruit
          right: [2, 2, 2, 1]
  - gradeBand: 1-2
    stem: Pip's hats follow one pattern. His snacks follow another. Which hat and snack does he have on day 14?
    figure:
      type: grid
      altText: Days 1 to 7. The hats repeat crown, cap. The snacks repeat pear, carrot, cookie.
      rows: ['kckckck', 'proprop']
      legend: &hatsAndSnacks {k: crown, c: billed-cap, p: pear, r: carrot, o: cookie}
      top: [1, 2, 3, 4, 5, 6, 7]
    steps:
      - text: The hats start over after 2 days. The snacks start over after 3. Look for a day when **both** start over.
      - text: Which day is just like day 1?
        checkpoint:
          options:
            - {text: Day 3, feedback: 'The crown is back, but the snack is a cookie.'}
            - {text: Day 4, feedback: 'The pear is back, but the hat is a cap.'}
            - {text: Day 7, correct: true, feedback: The crown and the pear are both back.}
      - text: 'So 6 days make one big group. Jump back 6 days at a time: $14 - 6 = 8$, and $8 - 6 = 2$.'
        figure:
          type: grid
          altText: Days 1 to 6 are outlined as one big group. Day 7 starts the next group.
          rows: ['kckckck', 'proprop']
          legend: *hatsAndSnacks
          regions: ['AAAAAA.', 'AAAAAA.']
          top: [1, 2, 3, 4, 5, 6, 7]
      - text: Day 14 is just like day 2. Pip has **the cap and the carrot**.
  - gradeBand: 3-5
    stem: A toy lighthouse keeps repeating the flashes shown, with times in seconds. Its battery holds 47 seconds of light. How many seconds after the start does the battery run out?
    figure:
      type: barModel
      altText: One group of flashes. The light is on for 4 seconds, off for 1, on for 2 and off for 3.
      bars:
        - parts: [{size: 4, text: 4, fill: yellow}, {size: 1, text: 1, fill: gray}, {size: 2, text: 2, fill: yellow}, {size: 3, text: 3, fill: gray}]
          braces: [{text: 'on', from: 0, to: 1, above: true}, {text: 'off', from: 1, to: 2, above: true}, {text: 'on', from: 2, to: 3, above: true}, {text: 'off', from: 3, to: 4, above: true}]
    steps:
      - text: Every group is alike, so measure one. It lasts $4 + 1 + 2 + 3 = 10$ seconds and uses $4 + 2 = 6$ seconds of light.
      - text: How many whole groups can the battery run?
        checkpoint:
          options:
            - {text: '4', feedback: 'A group lasts 10 seconds, but only 6 of them use the battery.'}
            - {text: '7', correct: true, feedback: 'They use $7 \times 6 = 42$ seconds of light, which leaves 5.'}
            - {text: '8', feedback: 'Eight groups need $8 \times 6 = 48$ seconds of light. That is 1 too many.'}
      - text: Go through the last piece by hand. To use 5 seconds of light, it shines for 4, rests for 1 and shines for 1 more. That takes 6 seconds.
        figure:
          type: barModel
          altText: In the last group the light is on for 4 seconds, off for 1 and on for 1, which makes 6 seconds. The rest of the group is dashed.
          bars:
            - parts: [{size: 4, text: 4, fill: yellow}, {size: 1, text: 1, fill: gray}, {size: 1, text: 1, fill: yellow}, {size: 4, dashed: true, fill: white}]
              braces: [{text: 6 seconds, from: 0, to: 3}]
      - text: The battery runs out after $7 \times 10 + 6 = 76$ seconds.
  - gradeBand: 3-5
    stem: A carousel plays a list of more than three different songs, over and over. The 3rd song of the day is the same as the 27th. The 5th is the same as the 23rd. Which song on the list is played 100th?
    steps:
      - text: The length of the list is hidden. But a song comes back only after whole lists, so measure the gaps. They are $27 - 3 = 24$ and $23 - 5 = 18$.
      - text: How many songs are on the list?
        checkpoint:
          options:
            - {text: '6', correct: true, feedback: 'Only 1, 2, 3 and 6 go into both 24 and 18, and the list has more than three songs.'}
            - {text: '8', feedback: 'Lists of 8 fill the gap of 24, but not the gap of 18.'}
            - {text: '18', feedback: 'A gap can hold several lists. Lists of 18 cannot fill the gap of 24.'}
      - text: Now skip whole lists. Since $100 = 16 \times 6 + 4$, the carousel plays 16 whole lists and then 4 more songs.
      - text: The 100th song of the day is the **4th song** on the list.
  - gradeBand: 6-8
    stem: Two wheels in a ticket machine each print one digit on every ticket. The top wheel repeats 1 to 4, and the bottom wheel repeats 1 to 6. Both start at 1. On how many of the first 100 tickets do the two digits add up to 6?
    figure:
      type: grid
      altText: The first seven tickets, one in each column. The top digits are 1, 2, 3, 4, 1, 2, 3. The bottom digits are 1, 2, 3, 4, 5, 6, 1.
      rows: ['1234123', '1234561']
      cell: 32
      right: […, …]
    steps:
      - text: The tickets repeat once both wheels are back at 1 together. After how many tickets does that first happen?
        checkpoint:
          options:
            - {text: '10', feedback: 'Adding the lengths does not work. After 10 tickets, both wheels are partway around.'}
            - {text: '12', correct: true, feedback: It is the least common multiple of 4 and 6.}
            - {text: '24', feedback: 'They do start over after $4 \times 6 = 24$ tickets, but a smaller number is also a multiple of both.'}
      - text: Write out one group of 12. The digits add up to 6 on tickets 3, 5, 8 and 10.
        figure:
          type: grid
          altText: Twelve tickets. Tickets 3, 5, 8 and 10 are highlighted, with the digits 3 and 3, 1 and 5, 4 and 2, and 2 and 4.
          cells:
            - [1, 2, {text: 3, fill: yellow}, 4, {text: 1, fill: yellow}, 2, 3, {text: 4, fill: yellow}, 1, {text: 2, fill: yellow}, 3, 4]
            - [1, 2, {text: 3, fill: yellow}, 4, {text: 5, fill: yellow}, 6, 1, {text: 2, fill: yellow}, 3, {text: 4, fill: yellow}, 5, 6]
          top: ['', '', 3, '', 5, '', '', 8, '', 10, '', '']
      - text: Since $100 = 8 \times 12 + 4$, there are 8 whole groups and 4 tickets left over. How many of the leftover tickets count?
        checkpoint:
          options:
            - {text: '1', correct: true, feedback: 'They copy tickets 1 to 4, and only ticket 3 adds up to 6.'}
            - {text: '4', feedback: A whole group has 4 such tickets. The leftover piece copies only tickets 1 to 4.}
      - text: The digits add up to 6 on $8 \times 4 + 1 = 33$ tickets.
