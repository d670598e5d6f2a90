body: |
  How many three-digit numbers are even and have a 7 in the middle? Draw a **slot** for each digit, and count the digits that fit in it. Then multiply to get $9 \times 1 \times 5 = 45$ numbers.

  ### Why slots work

  Each way to fill the slots makes a different number. A slot with no rule has 10 options, 0 to 9. The first slot has only 9, because a number **cannot start with 0**.

  ### Digits that depend on each other

  Fill the slot with the strictest rule first. A digit that is decided by another has 1 option. A **palindrome**, such as 474, reads the same backward. Its last digit copies its first, so there are $9 \times 10 \times 1 = 90$ with three digits.

  If special digits can sit in different places, count each pattern separately and add. Make sure that no number fits two patterns.

  ### Counting the digits themselves

  To count how often a digit is written, follow **one place at a time**. From 1 to 99, a 3 appears 10 times in the ones place and 10 times in the tens place.

  Pages 1 to 25 have 9 one-digit and 16 two-digit numbers. They use $9 + 32 = 41$ digits.

  ### Turn the story into digit rules

  Ask which digit decides. The tens digit makes 582 greater than 549. It also makes 582 round up to 600.

  In adding, each **carry** trades 10 for 1, so the sum of the digits drops by 9. The digits of 27 and 5 total 14, but those of $27 + 5 = 32$ total only 5.
figure:
  type: geometry
  altText: Three slots. The hundreds slot can hold 1 to 9, the tens slot only 7, and the ones slot 0, 2, 4, 6 or 8. Below them is 9 times 1 times 5.
  shapes:
    - {rect: [0, 0, 3, 3.4], round: 0.3, fill: light, label: "1, 2, 3,\n4, 5, 6,\n7, 8, 9"}
    - {rect: [3.6, 0, 3, 3.4], round: 0.3, fill: light, label: 7}
    - {rect: [7.2, 0, 3, 3.4], round: 0.3, fill: light, label: "0, 2, 4,\n6, 8"}
    - {text: Hundreds, at: [1.5, 3.4], side: n, size: small}
    - {text: Tens, at: [5.1, 3.4], side: n, size: small}
    - {text: Ones, at: [8.7, 3.4], side: n, size: small}
    - {text: 9, at: [1.5, -0.8], size: large, color: purple}
    - {text: ×, at: [3.3, -0.8], size: large}
    - {text: 1, at: [5.1, -0.8], size: large, color: purple}
    - {text: ×, at: [6.9, -0.8], size: large}
    - {text: 5, at: [8.7, -0.8], size: large, color: purple}
widget:
  type: organizedList
  cards: '058'
  size: 2
  kind: codes
  challenge:
    prompt: Fill the two slots in every way. Digits may repeat. How many results are real two-digit numbers?
    success: Three of the 9 start with 0. That leaves $2 \times 3 = 6$ two-digit numbers, because the first slot has one option fewer.
    found: 9
recognitionCues:
  - The question begins “How many three-digit numbers…” and gives a rule.
  - Pages, doors or tickets are numbered, and you count the digits used.
  - The problem is about palindromes, repeated digits or digit sums.
commonMistakes:
  - Letting a number start with 0, or forgetting that 0 is fine in the other slots.
  - Mixing up numbers and digits. The number 33 is one number, but it has two 3s.
  - Giving a slot 10 options when another digit has already decided it.
examples:
  - gradeBand: 3-5
    stem: Tomo's race number is odd and has three digits. Exactly two of its digits are 5s. How many numbers could it be?
    steps:
      - text: One digit is not a 5, and it can sit in any of the three slots. Each slot has its own rules, so count the three patterns separately.
        figure:
          type: scene
          altText: 'Three patterns: 5, 5, blank; 5, blank, 5; and blank, 5, 5.'
          size: 38
          rows:
            - [tile 5, tile 5, '?']
            - [tile 5, '?', tile 5]
            - ['?', tile 5, tile 5]
      - text: In the last slot, the digit must be odd but not 5. That leaves 1, 3, 7 or 9. In the middle slot, any of the 9 digits other than 5 will do.
      - text: How many digits can go in the first slot of $\square 55$?
        checkpoint:
          options:
            - {text: '8', correct: true, feedback: It cannot be 0 or 5.}
            - {text: '9', feedback: 'Two digits fail. A 5 makes three 5s, and a 0 cannot come first.'}
            - {text: '10', feedback: Check 055 and 555 against the rules.}
      - text: Tomo's number could be any of $4 + 9 + 8 = 21$ numbers.
        figure:
          type: scene
          altText: The three patterns give 4, 9 and 8 numbers.
          size: 38
          align: columns
          rows:
            - [tile 5, tile 5, '?', {text: 4 ways}]
            - [tile 5, '?', tile 5, {text: 9 ways}]
            - ['?', tile 5, tile 5, {text: 8 ways}]
  - gradeBand: 3-5
    stem: Ms. Ito numbers the library's puzzles from 1 to 145, using one sticker for each digit. How many stickers with a 4 does she need?
    steps:
      - text: Some numbers need one 4 and some need two. To avoid mixing them up, count one place at a time.
      - text: In the ones place, a 4 appears in 4, 14, 24, and so on. That happens 10 times up to 94, and 5 more times from 104 to 144. It takes 15 stickers.
      - text: How many times is a 4 in the tens place?
        figure:
          type: table
          altText: The ones place needs 15 stickers. The count for the tens place is unknown.
          rows:
            - [Place, Numbers, Stickers]
            - [Ones, '4, 14, …, 144', 15]
            - [Tens, '', {text: '?', fill: yellow}]
        checkpoint:
          options:
            - {text: '10', feedback: That covers 40 to 49. It happens again from 140 on.}
            - {text: '14', feedback: Keep 44 and 144. Each needs a second sticker for its tens place.}
            - {text: '16', correct: true, feedback: There are 10 from 40 to 49 and 6 from 140 to 145.}
      - text: No hundreds digit is a 4, so she needs $15 + 16 = 31$ stickers.
        figure:
          type: table
          altText: The ones place needs 15 stickers. The tens place needs 10 and then 6.
          rows:
            - [Place, Numbers, Stickers]
            - [Ones, '4, 14, …, 144', 15]
            - [Tens, 40 to 49, {text: 10, fill: yellow}]
            - [Tens, 140 to 145, {text: 6, fill: yellow}]
  - gradeBand: 6-8
    stem: The palindrome 41,514 has no zeros and is a multiple of 6. Including this one, how many five-digit palindromes are like that?
    steps:
      - text: Write the digits as $a, b, c, b, a$, so only three slots need filling. A multiple of 6 is even, and its digit sum is a multiple of 3.
        figure:
          type: grid
          altText: Five slots hold a, b, c, b and a. The last two copy the first two.
          cells: &palindromeSlots [[{text: a, fill: shade}, {text: b, fill: shade}, {text: c, fill: shade}, {text: b}, {text: a}]]
      - text: The last digit is $a$, and it must be even, so $a$ is 2, 4, 6 or 8. Let $b$ be any of the 9 nonzero digits, and save $c$ to fix the digit sum.
      - text: Once $a$ and $b$ are chosen, how many values of $c$ make the sum a multiple of 3?
        checkpoint:
          options:
            - {text: Always 1, feedback: 'If 2 works, then so do 5 and 8.'}
            - {text: Always 3, correct: true, feedback: 'The digits 1 to 9 give nine sums in a row, and every third one is a multiple of 3.'}
            - {text: It depends, feedback: 'Which digits work depends on $a$ and $b$, but how many does not. Every third digit works.'}
      - text: There are $4 \times 9 \times 3 = 108$ such palindromes.
        figure:
          type: grid
          altText: The five slots have 4, 9, 3, 1 and 1 options.
          cells: *palindromeSlots
          bottom: [4, 9, 3, 1, 1]
  - gradeBand: 6-8
    stem: Kai has a three-digit score in a video game. He grabs a gem worth 30 points, and the sum of the digits of his score falls by 6. How many scores could he have had before the gem?
    steps:
      - text: Turn the story into a rule about digits. With no carry, adding 30 raises the digit sum by 3. Each carry lowers it by 9.
        figure:
          type: columnArithmetic
          altText: 482 plus 30 is 512, with one carry from the tens to the hundreds.
          operands: [482, 30]
          result: 512
          carries: 1__
          highlight: 2
      - text: Since $3 - 9 = -6$, there was exactly one carry. It must come from the tens, so the tens digit was 7, 8 or 9. The ones digit is free.
      - text: How many options does the hundreds digit have?
        checkpoint:
          options:
            - {text: '8', correct: true, feedback: 'It cannot be 0, and a 9 would carry again.'}
            - {text: '9', feedback: 'Try $982 + 30 = 1012$. A 9 in front causes a second carry.'}
            - {text: '10', feedback: A three-digit score cannot start with 0. Check 9 as well.}
      - text: He could have had $8 \times 3 \times 10 = 240$ different scores.
  - gradeBand: 6-8
    stem: The greatest digit of 365 is 6, and so is the greatest digit of 606. Including these, how many three-digit numbers have 6 as their greatest digit?
    steps:
      - text: Sorting by where the 6 sits would count 606 twice. Instead, count the numbers with no digit above 6, and remove those that have no 6 at all.
      - text: How many three-digit numbers use only the digits 0 through 6?
        checkpoint:
          options:
            - {text: $6 \times 6 \times 6$, feedback: From 0 through 6 there are seven digits.}
            - {text: $7 \times 7 \times 7$, feedback: 'That includes 042, which is not a three-digit number.'}
            - {text: $6 \times 7 \times 7$, correct: true, feedback: 'Only the first slot loses the 0, which gives 294.'}
      - text: Those with no 6 use only 0 through 5. There are $5 \times 6 \times 6 = 180$ of them.
      - text: The other $294 - 180 = 114$ numbers have 6 as their greatest digit.
