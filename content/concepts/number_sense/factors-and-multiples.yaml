body: |
  Twelve tiles make three different rectangles. Their sides, 1, 2, 3, 4, 6 and 12, are the **factors** of 12: the numbers that divide it exactly. And 12 is a **multiple** of each of them.

  ### Why you can stop early

  Factors come in **pairs**, like the sides of a rectangle. For 30, try 1, 2, 3 and so on, and write each partner: $1 \times 30$, $2 \times 15$, $3 \times 10$, $5 \times 6$.

  As one side grows, the other shrinks. Once they meet, you would only find the same pairs turned around.

  ### Small factors reveal big ones

  In an ordered list of factors, the first pairs with the last, the second with the second to last, and so on. Every pair multiplies to the number. So turn a clue about a big factor into one about its small partner.

  A factor of a factor is a factor too. If 15 is on the list, so are 3 and 5.

  ### Multiples are evenly spaced

  Every sixth number is a multiple of 6. How many lie from 40 through 100? There are 16 up to $16 \times 6 = 96$. The first six, up to 36, are too small. That leaves 10.

  The multiples of 4 and 6 meet at 12, and then their pattern repeats.

  ### Take away a known multiple

  Whole groups of 7, added or removed, leave whole groups of 7. So a factor of two numbers also divides their **sum** and their **difference**. Is 7 a factor of 721? Remove 700 and check only 21.
figure:
  type: panels
  altText: Twelve tiles as 1 row of 12, as 2 rows of 6, and as 3 rows of 4.
  columns: 1
  panels:
    - {type: grid, rows: ['############'], cell: 18, caption: 1 × 12}
    - {type: grid, rows: ['######', '######'], cell: 18, caption: 2 × 6}
    - {type: grid, rows: ['####', '####', '####'], cell: 18, caption: 3 × 4}
widget:
  type: factorPairs
  tileCount: 36
  columns: 7
  challenge:
    prompt: Find every rectangle that uses all 36 tiles.
    success: Five pairs give only nine factors, because 6 is its own partner. That happens only for square numbers.
    allPairs: true
recognitionCues:
  - Things go in equal rows or groups with none left over.
  - You know a product of whole numbers, but not the numbers.
  - Something happens on every 6th page, post or hop.
  - A list of factors is partly hidden.
commonMistakes:
  - Leaving out 1 and the number itself.
  - Mixing up the words. 4 is a factor of 12, and 24 is a multiple of 12.
  - Counting the middle factor of a square twice.
  - Dividing the length of a range to count its multiples. From 6 through 18 there are three multiples of 6, not two.
examples:
  - gradeBand: 3-5
    stem: Lio plants 72 onions in equal rows. If he made 2 more rows with the same onions, each row would have 3 fewer. How many rows does he plant?
    steps:
      - text: Both plans use all 72 onions, so both are factor pairs of 72. List the pairs in order, starting with 1 row.
        figure:
          type: table
          altText: With 1, 2, 3, 4 or 6 rows, each row has 72, 36, 24, 18 or 12 onions. The next pair is unknown.
          header: column
          rows:
            - [Rows, 1, 2, 3, 4, 6, '?']
            - [Each, 72, 36, 24, 18, 12, '?']
      - text: Which factor pair comes next?
        checkpoint:
          options:
            - {text: 7 rows of 10, feedback: 'That leaves 2 onions over, so 7 is not a factor.'}
            - {text: 8 rows of 9, correct: true, feedback: 'After this one, the same pairs come back turned around.'}
            - {text: 12 rows of 6, feedback: 'That is a pair, but you skipped some. Test 7, 8 and 9 first.'}
      - text: Look for row counts that are 2 apart. From 4 rows to 6, each row loses 6 onions, which is too many. From 6 rows to 8, each loses $12 - 9 = 3$.
        figure:
          type: table
          altText: The pairs 6 rows of 12 and 8 rows of 9 are marked.
          header: column
          rows:
            - [Rows, 1, 2, 3, 4, {text: 6, fill: yellow}, {text: 8, fill: yellow}]
            - [Each, 72, 36, 24, 18, {text: 12, fill: yellow}, {text: 9, fill: yellow}]
      - text: Lio plants **6 rows**.
  - gradeBand: 3-5
    stem: Coat hooks are numbered 50 through 130. Every multiple of 7 holds a hat, and every even number holds a coat. How many hooks hold a hat but no coat?
    steps:
      - text: Write each hat's hook as 7 times a number. The first hat is on $56 = 7 \times 8$.
      - text: Which multiple of 7 holds the last hat?
        checkpoint:
          options:
            - {text: $7 \times 17$, feedback: 'That is 119, and one more 7 still fits.'}
            - {text: $7 \times 18$, correct: true, feedback: 'That is 126, and the next multiple is past 130.'}
            - {text: $7 \times 19$, feedback: 'That is 133, but the hooks stop at 130.'}
      - text: So the hats are on 7 times 8, 9, 10 and so on through 18. When that second factor is even, 2 is a factor of the hook's number, and it holds a coat.
        figure:
          type: table
          altText: 7 times 8, 9, 10 and 11 gives hooks 56, 63, 70 and 77, and so on to 126. The odd hooks are marked.
          header: column
          rows:
            - [7 ×, 8, {text: 9, fill: yellow}, 10, {text: 11, fill: yellow}, …, 18]
            - [Hook, 56, {text: 63, fill: yellow}, 70, {text: 77, fill: yellow}, …, 126]
      - text: That leaves 7 times 9, 11, 13, 15 and 17. So **5 hooks** hold a hat but no coat.
  - gradeBand: 6-8
    stem: Six coaches and some players have a picnic. Each coach brings 14 cherries and each player brings 5. Everyone gets an equal share of whole cherries, with none left. How many different numbers of players are possible?
    steps:
      - text: The total must be a multiple of the number of people. Take away a multiple that you know by handing everyone 5 cherries first.
        figure:
          type: barModel
          altText: A player brings 5 cherries. A coach brings 5 and 9 extra.
          bars:
            - {name: Player, parts: [{size: 5, text: 5}], fill: shade}
            - {name: Coach, parts: [{size: 5, text: 5}, {size: 9, text: 9 extra, fill: yellow}], fill: shade}
      - text: Only the coaches' $6 \times 9 = 54$ extra cherries remain. So the number of people is a factor of 54. The pairs are $1 \times 54$, $2 \times 27$, $3 \times 18$ and $6 \times 9$.
      - text: Which of these factors can be the number of people?
        checkpoint:
          options:
            - {text: All eight, feedback: The coaches alone are already 6 people.}
            - {text: 'Only 18 and 54', feedback: 'The number of people must divide 54, but it need not be a multiple of 6.'}
            - {text: '9, 18, 27 and 54', correct: true, feedback: 'With the players, there are more than 6 people.'}
      - text: There can be 3, 12, 21 or 48 players. That is **4 possibilities**.
  - gradeBand: 6-8
    stem: Sela lists all the factors of a number, including 1 and the number itself. Exactly two of them are greater than the factor 35. What is the greatest that her number could be?
    steps:
      - text: Small factors are easier to test, so look at the partner of 35. Since 35 is third from the end, its partner $k$ is third from the start. Her number is $N = 35 \times k$.
        figure:
          type: graph
          altText: An ordered list of factors. The first pairs with the last, the second with the second to last, and the third, k, with 35.
          nodes:
            first: {at: [0, 0], text: 1}
            second: {at: [1, 0]}
            third: {at: [2, 0], text: k, fill: yellow}
            thirdLast: {at: [3.6, 0], text: 35, fill: yellow}
            secondLast: {at: [4.6, 0]}
            last: {at: [5.6, 0], text: 'N'}
          edges:
            - {from: first, to: last, bend: 0.36}
            - {from: second, to: secondLast, bend: 0.36}
            - {from: third, to: thirdLast, bend: 0.36, highlight: true}
      - text: Every factor of 35 is on the list too. How large can the third factor, $k$, be?
        checkpoint:
          options:
            - {text: At most 7, correct: true, feedback: 'The list already has 1, 5 and 7.'}
            - {text: Anything below 35, feedback: 'If $k$ were more than 7, then 1, 5 and 7 would all come before it.'}
      - text: Test the largest case, $35 \times 7 = 245$. Its factors are 1, 5, 7, 35, 49 and 245, and exactly two are greater than 35.
      - text: The greatest possible number is **245**.
