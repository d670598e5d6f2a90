body: |
  You can test for a multiple of 9 without dividing. Every hundred is $99 + 1$ and every ten is $9 + 1$. Set those nines aside from 423, and only its digits remain: $4 + 2 + 3 = 9$, so 423 is a multiple of 9.

  ### For 3 and 9, add the digits

  A number is **divisible** by 9 if dividing by 9 leaves nothing over. That happens exactly when its **digit sum** is divisible by 9.

  Nines split into 3s, so the test for 3 is a digit sum divisible by 3. In both tests, the order of the digits makes no difference.

  ### Why 2, 4, 5 and 8 need only the ending

  Whole tens always split into 2s and 5s, hundreds into 4s, and thousands into 8s. So test only what remains.

  - For **2** or **5**, test the last digit.
  - For **4**, test the last two digits.
  - For **8**, test the last three digits.

  So 7,316 is divisible by 4, because 16 is.

  ### Combine two tests

  Since $12 = 3 \times 4$, test for 12 by testing both 3 and 4. The two numbers must **share no factor** except 1. For 6, test 2 and 3. For 72, test 8 and 9. Start with whichever test leaves fewer choices.

  ### For 11, take turns

  Add the first, third, fifth digits and so on. Then add the others. The two sums must differ by 0, 11, 22 or another multiple of 11. For 8,294 they are $8 + 9 = 17$ and $2 + 4 = 6$, so it passes.

  This works because 1, 10, 100 and 1,000 take turns being one above and one below a multiple of 11.
figure:
  type: table
  altText: 400 is four 99s with 4 left. 20 is two 9s with 2 left. The 3 ones are left as they are. The leftovers are the digits of 423.
  rows:
    - [Part of 423, Nines, Left]
    - [400, 4 × 99, {text: 4, fill: yellow}]
    - [20, 2 × 9, {text: 2, fill: yellow}]
    - [3, none, {text: 3, fill: yellow}]
widget:
  type: hundredChart
  divisors: [9]
  selected: 18
  show: digitSum
  challenge:
    prompt: Tap the yellow multiples of 9. Find the only one whose digits do **not** add up to 9.
    success: The digits of 99 add up to 18. The digit sum does not have to be 9, only a multiple of 9.
    selected: 99
recognitionCues:
  - A number has missing digits and must be a multiple of something.
  - Digits are rearranged, erased or added to make a multiple.
  - The number is far too long to divide.
commonMistakes:
  - Testing 2 and 6 for 12. They share a factor, so 18 passes both without being a multiple of 12.
  - Adding the digits to test for 4 or 8. The digit sum works for 3 and 9.
  - Stopping at the first digit that works. If a 0 passes the digit sum test, so does a 9.
examples:
  - gradeBand: 3-5
    stem: A farm packs $7\square4$ eggs into cartons of 12, with none left over. What is the missing digit?
    steps:
      - text: There is no quick test for 12, but $12 = 3 \times 4$, and 3 and 4 share no factor except 1. The number must pass both of their tests.
      - text: The digits that you can see add up to 11. Which missing digits pass the test for 3?
        checkpoint:
          options:
            - {text: '0, 3, 6 and 9', feedback: 'The whole digit sum must be a multiple of 3, not the missing digit alone.'}
            - {text: '1, 4 and 7', correct: true, feedback: 'They give digit sums of 12, 15 and 18.'}
            - {text: Only 1, feedback: 'A sum of 12 works, but so does any other multiple of 3.'}
      - text: For 4, test the last two digits. Of 14, 44 and 74, only 44 is a multiple of 4.
        figure:
          type: table
          altText: 714, 744 and 774 end in 14, 44 and 74. Only 744 passes the test for 4.
          rows:
            - [Number, Ending, Test for 4]
            - [714, 14, fails]
            - [{text: 744, fill: yellow}, {text: 44, fill: yellow}, {text: passes, fill: yellow}]
            - [774, 74, fails]
      - text: 'The missing digit is **4**. Check: $744 = 12 \times 62$.'
  - gradeBand: 3-5
    stem: Nuno lines up four of these five cards to make a multiple of 18. What is the greatest number he can make?
    figure:
      type: scene
      altText: Five cards with the digits 1, 3, 5, 6 and 8.
      rows: [[card 1, card 3, card 5, card 6, card 8]]
    steps:
      - text: Since $18 = 2 \times 9$, use two tests. The test for 9 ignores order, so it can choose the cards. All five add up to 23.
      - text: Which card must Nuno leave out?
        checkpoint:
          options:
            - {text: '1', feedback: 'It is the smallest, but the other four add up to 22.'}
            - {text: '5', correct: true, feedback: 'The other four add up to 18, a multiple of 9.'}
            - {text: '8', feedback: 'A sum of 15 passes the test for 3, but not for 9.'}
      - text: The test for 2 needs an even last digit. Put the 6 there, so that the 8 can go first.
        figure:
          type: scene
          altText: The card 8 is first and the card 6 is last, with two unknown cards between them.
          rows: [[card 8, '?', '?', card 6]]
      - text: The 3 goes before the 1. The greatest number is **8,316**.
        figure:
          type: scene
          altText: The cards 8, 3, 1 and 6.
          rows: [[card 8, card 3, card 1, card 6]]
  - gradeBand: 6-8
    stem: Every piano from a factory has 88 keys. Last year's pianos had $4A9{,}71B$ keys in all, where $A$ and $B$ are digits. What is $A + B$?
    steps:
      - text: Since $88 = 8 \times 11$, the number passes both tests. Start with 8, because its test involves only one of the unknown digits.
      - text: Which digit can $B$ be?
        checkpoint:
          options:
            - {text: Only 2, correct: true, feedback: 'The last three digits give $712 = 8 \times 89$.'}
            - {text: Only 6, feedback: '16 is a multiple of 8, but this test needs three digits, and 716 fails.'}
            - {text: 2 or 6, feedback: Both pass the test for 4. Only one of 712 and 716 is a multiple of 8.}
      - text: For 11, split the digits by turns. One group adds up to $4 + 9 + 1 = 14$, and the other to $A + 7 + 2$.
        figure:
          type: grid
          altText: The digits 4, A, 9, 7, 1, 2 alternate between two rows. The top row adds up to 14 and the bottom row to A plus 9.
          cells:
            - [{text: 4, fill: shade}, _, {text: 9, fill: shade}, _, {text: 1, fill: shade}, _]
            - [_, {text: A, fill: yellow}, _, {text: 7, fill: yellow}, _, {text: 2, fill: yellow}]
          right: [14, A + 9]
      - text: The second sum lies from 9 through 18, so it cannot be 11 away from 14. It must equal 14, which makes $A = 5$.
      - text: The number is 459,712, and $A + B = 5 + 2 = 7$.
  - gradeBand: 6-8
    stem: How many five-digit multiples of 11 use each of the digits 1, 2, 4, 7 and 9 once?
    steps:
      - text: The test for 11 splits the places into a group of three and a group of two. Whatever the order, the two group sums total $1 + 2 + 4 + 7 + 9 = 23$.
        figure:
          type: scene
          altText: Five places. The first, third and fifth are squares, and the second and fourth are circles.
          rows: [[shade square, yellow circle, shade square, yellow circle, shade square]]
      - text: By how much must the two sums differ?
        checkpoint:
          options:
            - {text: '0', feedback: 'Two equal sums would have an even total, and 23 is odd.'}
            - {text: '1', feedback: 'Sums of 11 and 12 do not pass. It is the difference that must be a multiple of 11.'}
            - {text: '11', correct: true, feedback: 'An odd total needs an odd difference, and 33 is too big. So the sums are 17 and 6.'}
      - text: Only $2 + 4$ makes 6. So 2 and 4 take the two circles, in 2 orders. Then 1, 7 and 9 take the squares, in $3 \times 2 \times 1 = 6$ orders.
        figure:
          type: scene
          altText: One arrangement has 1, 7 and 9 in the squares and 2 and 4 in the circles, making 12,749.
          rows: [[shade square 1, yellow circle 2, shade square 7, yellow circle 4, shade square 9]]
      - text: There are $2 \times 6 = 12$ such multiples of 11.
