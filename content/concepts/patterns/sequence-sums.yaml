body: |
  To add an evenly spaced list, **pair the ends** and work inward. In $3 + 5 + 7 + 9 + 11 + 13$, every pair makes 16. There are three pairs, so the sum is $3 \times 16 = 48$.

  ### Why the pairs match

  As you move inward, one number rises by a step and its partner falls by the same step. Their total cannot change. Even uneven gaps work, if they are the same from both ends.

  Write the list twice, once backward, and every number gets a partner. That doubles the sum, so halve it. With **count** meaning how many numbers there are, the sum is

  $$\frac{(\text{first} + \text{last}) \times \text{count}}{2}$$

  The numbers 1 to 15 total $16 \times 15 \div 2 = 120$.

  ### Go backward from the middle

  Each pair balances around the middle of the list, so the sum is also **middle times count**. Five **consecutive** numbers (one right after another) that total 60 have $60 \div 5 = 12$ in the middle. They run from 10 to 14.

  With an even count, the middle is halfway between two numbers.

  ### Compare without adding

  Match two lists number by number. Each of 11 to 20 is 10 more than its partner in 1 to 10, so their sum is $10 \times 10 = 100$ more. If one list is longer, handle its extra numbers separately.

  ### Plus and minus

  When the signs repeat, cut the sum into groups. In $20 - 19 + 18 - 17 + \dots + 2 - 1$, each of the ten pairs makes 1, so the total is 10. Always check for an unfinished group at the end.
figure:
  type: geometry
  altText: The numbers 3, 5, 7, 9, 11 and 13. Arcs pair 3 with 13, 5 with 11, and 7 with 9. Each pair makes 16.
  shapes:
    - {arc: [5, 0.7], r: 5, from: 0, to: 180, color: purple}
    - {arc: [5, 0.7], r: 3, from: 0, to: 180, color: orange}
    - {arc: [5, 0.7], r: 1, from: 0, to: 180, color: teal}
    - {circle: [0, 0], r: 0.75, fill: light, label: 3}
    - {circle: [2, 0], r: 0.75, fill: cream, label: 5}
    - {circle: [4, 0], r: 0.75, fill: white, label: 7}
    - {circle: [6, 0], r: 0.75, fill: white, label: 9}
    - {circle: [8, 0], r: 0.75, fill: cream, label: 11}
    - {circle: [10, 0], r: 0.75, fill: light, label: 13}
    - {text: 16, at: [5, 5.7], side: n, color: purple}
    - {text: 16, at: [5, 3.7], side: n, color: orange}
    - {text: 16, at: [5, 1.7], side: n, color: teal}
widget:
  type: growingPattern
  pattern: staircase
  stage: 3
  maxStage: 9
  pairing: true
  challenge:
    prompt: This staircase shows $1 + 2 + 3$. Grow it and add a copy, so that the two make a rectangle of 56 tiles.
    success: The copy pairs 1 with 7, 2 with 6, and so on. All 7 columns are 8 tall, so one staircase is $56 \div 2 = 28$.
    stage: 7
    paired: true
recognitionCues:
  - A sum has “…” in the middle and is too long to add one by one.
  - Pages, dates or tickets with consecutive numbers have a known total.
  - Two long sums are compared, such as the odd numbers and the even numbers.
commonMistakes:
  - Multiplying a pair's total by the count and forgetting to halve.
  - Miscounting the list. From 10 to 30 there are 21 numbers, not 20.
  - Dropping the middle number when it has no partner.
examples:
  - gradeBand: 3-5
    stem: Ruby folds 5 paper cranes on the first day of vacation. Each day she folds 3 more than the day before. On the last day she folds 38. How many cranes does she fold in all?
    steps:
      - text: The list 5, 8, 11, …, 38 has equal steps, so its ends pair up. Every pair makes $5 + 38 = 43$.
        figure:
          type: table
          altText: The early days 5, 8 and 11 pair with the late days 38, 35 and 32. Each pair makes 43.
          header: column
          rows:
            - [Early, 5, 8, 11, …]
            - [Late, 38, 35, 32, …]
            - [Pair, &pairTotal {text: 43, fill: cream}, *pairTotal, *pairTotal, …]
      - text: To count the pairs, count the days. From 5 to 38 is $33 \div 3 = 11$ steps, so there are 12 days.
      - text: How many 43s are in the sum?
        checkpoint:
          options:
            - {text: '6', correct: true, feedback: Each pair uses 2 of the 12 days.}
            - {text: '11', feedback: 'That is the number of steps. Each 43 comes from a pair of days.'}
            - {text: '12', feedback: That would count every day twice. It takes two days to make one 43.}
      - text: Ruby folds $6 \times 43 = 258$ cranes.
  - gradeBand: 3-5
    stem: Ten mailboxes in a row have odd numbers that go up by 2. The first five numbers add up to 135. What do all ten add up to?
    figure:
      type: barModel
      altText: Ten blank boxes in a row. The first five total 135.
      bars:
        - parts: [{count: 5, fill: shade}, {count: 5, fill: white}]
          braces: &firstFive [{text: 135, from: 0, to: 5}]
    steps:
      - text: Five evenly spaced numbers add up to 5 times their middle number. Which mailbox has the number $135 \div 5 = 27$?
        checkpoint:
          options:
            - {text: The first, feedback: 'Then the other four would be above 27, and the total would be too big.'}
            - {text: The third, correct: true, feedback: 'The first five are 23, 25, 27, 29 and 31.'}
            - {text: The fifth, feedback: 'Then the other four would be below 27, and the total would be too small.'}
      - text: The first mailbox is 23. The tenth is 9 steps later, at $23 + 9 \times 2 = 41$.
        figure:
          type: barModel
          altText: The first five boxes show 23, 25, 27, 29 and 31, with 27 highlighted. The tenth shows 41.
          bars:
            - parts: [23, 25, {text: 27, fill: yellow}, 29, 31, {count: 4, fill: white}, {text: 41, fill: white}]
              braces: *firstFive
      - text: Now pair the ends. Ten numbers make 5 pairs, and each pair is $23 + 41 = 64$.
      - text: All ten numbers add up to $5 \times 64 = 320$.
  - gradeBand: 6-8
    stem: In a 50-question quiz, question 1 is worth 1 point, question 2 is worth 2, and so on. A miss loses that many points. Imani misses every fourth question and gets the rest right. What is her score?
    steps:
      - text: Her score is $1 + 2 + 3 - 4 + 5 + \cdots$. The signs repeat every four numbers, so total each group of four.
        figure:
          type: table
          altText: The first three groups of four total 2, 10 and 18.
          rows:
            - [Group, Total]
            - [1 + 2 + 3 − 4, 2]
            - [5 + 6 + 7 − 8, 10]
            - [9 + 10 + 11 − 12, 18]
      - text: From group to group, each number rises by 4, so the total rises by $4 + 4 + 4 - 4 = 8$. The 12th and last whole group is $2 + 11 \times 8 = 90$.
      - text: 'The group totals are evenly spaced, so pair their ends: $(2 + 90) \times 12 \div 2 = 552$.'
      - text: What is still missing from the score?
        checkpoint:
          options:
            - {text: Nothing, feedback: Twelve groups of four reach only question 48.}
            - {text: $49 - 50$, feedback: '50 is not a multiple of 4, so she gets that question right.'}
            - {text: $49 + 50$, correct: true, feedback: The unfinished group stops before its minus sign.}
      - text: Imani scores $552 + 49 + 50 = 651$ points.
  - gradeBand: 6-8
    stem: The cabins on a ship are numbered 1, 2, 3, and so on. The odd numbers add up to 18 more than the even numbers. What is the sum of all the cabin numbers?
    steps:
      - text: You know only a difference, so match the two lists instead of adding them. Is the last cabin number odd or even?
        checkpoint:
          options:
            - {text: Odd, correct: true, feedback: 'Otherwise every odd number would be beaten by the even number after it.'}
            - {text: Even, feedback: 'Then 2 beats 1, 4 beats 3, and so on to the end. The even numbers would be ahead.'}
      - text: Set cabin 1 aside. Match 3 with 2, 5 with 4, and so on. Cabin 1 puts the odd numbers 1 ahead, and each pair adds 1 more.
        figure:
          type: table
          altText: The odd number 1 has no partner. Then 3, 5 and 7 are matched with 2, 4 and 6. Each column adds 1 to the lead.
          header: column
          rows:
            - [Odd, 1, 3, 5, 7, …]
            - [Even, '', 2, 4, 6, …]
            - [Lead, &lead {text: '+1', fill: cream}, *lead, *lead, *lead, …]
      - text: A lead of 18 takes cabin 1 and 17 pairs, so there are $1 + 17 \times 2 = 35$ cabins.
      - text: Pair the ends of 1 to 35. The sum is $36 \times 35 \div 2 = 630$.
  - gradeBand: 6-8
    stem: Tickets on a roll are numbered 1, 2, 3, and so on. Mateo buys a strip of two or more tickets, and their numbers add up to 70. How many different strips could he have?
    steps:
      - text: |
          Pairing the ends turns the sum into a product, and a product can be factored. Twice the sum is

          $$\text{count} \times (\text{first} + \text{last}) = 140.$$
      - text: The last number is at least the count, so the count is the smaller factor. That leaves $2 \times 70$, $4 \times 35$, $5 \times 28$, $7 \times 20$ and $10 \times 14$.
      - text: Try a count of 10. The two ends are then 9 apart. They also need to add up to 14. What does that give?
        checkpoint:
          options:
            - {text: One strip, feedback: 'The ends would have to be 2.5 and 11.5, and those are not ticket numbers.'}
            - {text: No strip, correct: true, feedback: 'With an even count, one end is odd and the other is even, so their total is odd.'}
      - text: That also rules out $2 \times 70$. Each of the other three products gives one strip.
        figure:
          type: table
          altText: Four tickets with ends totaling 35 are 16 to 19. Five with ends totaling 28 are 12 to 16. Seven with ends totaling 20 are 7 to 13.
          rows:
            - [Count, First + last, Strip]
            - [4, 35, 16 to 19]
            - [5, 28, 12 to 16]
            - [7, 20, 7 to 13]
      - text: Mateo could have **3** different strips.
