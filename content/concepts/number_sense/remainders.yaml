body: |
  Put 17 tiles in rows of 5, and you get 3 full rows with 2 left over: $17 = 3 \times 5 + 2$. The 5 is the **divisor**, the 3 is the **quotient**, and the 2 is the **remainder**.

  ### Always less than the divisor

  Five leftover tiles would make another row. So as you add tiles one by one, the remainder goes 0, 1, 2, 3, 4 and then drops back to 0.

  Take the remainder away, and the rest divides exactly.

  ### Why only the leftovers matter

  In rows of 5, 17 tiles leave 2 and 14 tiles leave 4. Join the two sets, and the full rows stay full. Only the leftovers mix: $2 + 4 = 6$ makes one more row, with remainder 1.

  Multiplying is repeated adding, so it works too. For $17 \times 14$, use $2 \times 4 = 8$, which leaves 3. In a sum or product, **replace each number by its remainder**.

  ### Just short of a multiple

  The number 68 is 2 short of 70, a multiple of 7. Its last row of 7 is missing 2, so its remainder is $7 - 2 = 5$.

  ### Two divisors at once

  List the numbers that fit one clue, and test them against the other. For 4 and 5, both remainders **repeat** every 20, the least number that both divide. Since 4 and 5 share no factor except 1, each pair of remainders appears once in every 20 numbers.

  Rows of 12 split neatly into 4s. So a number that leaves 7 in rows of 12 leaves $7 - 4 = 3$ in rows of 4.
figure:
  type: grid
  altText: Seventeen tiles make three full rows of 5 and a last row of 2.
  rows: ['#####', '#####', '#####', 'yy___']
  legend: {y: yellow}
  cell: 34
  left: [5, 5, 5, 2]
widget:
  type: remainderClock
  cycle: {divisors: [4, 5]}
  count: 3
  challenge:
    prompt: Find a number that leaves 1 when divided by 4, and 3 when divided by 5.
    success: Both 13 and 33 work. They are 20 apart, because 20 steps bring both hands back to where they were.
    remainder: 1
    secondRemainder: 3
recognitionCues:
  - Things are packed or shared, and the question is about what is left.
  - The total is unknown or huge, but you know its leftovers.
  - One number is divided in two or three different ways.
commonMistakes:
  - Keeping a remainder that is as big as the divisor, or bigger. Make another group.
  - Mixing up "2 short" and "2 left over".
  - Stopping at the first number that fits when the problem asks for one in a range.
examples:
  - gradeBand: 3-5
    stem: Gwen deals 52 cards around a table, giving everyone the same number and as many as she can. She has 4 cards left. What is the most cards that each player could have?
    steps:
      - text: Take away the remainder. The other $52 - 4 = 48$ cards were shared exactly, so the number of players divides 48 with nothing left.
        figure:
          type: barModel
          altText: The 52 cards are 48 that were dealt and 4 left over.
          bars: [{parts: [{size: 48, text: 48 dealt}, {size: 4, text: 4, fill: yellow}], braces: [{text: 52}]}]
      - text: Fewer players get more cards each. What is the fewest players there could be?
        checkpoint:
          options:
            - {text: '4', feedback: The 4 leftover cards would give everyone one more.}
            - {text: '5', feedback: Five players cannot share 48 cards equally.}
            - {text: '6', correct: true, feedback: 'There must be more players than leftover cards, and 6 is the next number that divides 48.'}
      - text: Each player has at most $48 \div 6 = 8$ cards.
        figure:
          type: grid
          altText: Eight full rounds of 6 cards, and 4 cards that cannot make another round.
          rows: ['######', '######', '######', '######', '######', '######', '######', '######', 'yyyy__']
          legend: {y: yellow}
          cell: 20
          top: [1, 2, 3, 4, 5, 6]
  - gradeBand: 3-5
    stem: All bags of pipe cleaners are the same. Ty uses 8 pipe cleaners for each toy spider, and one bag leaves him 3 extra. He opens 10 bags and makes all the spiders he can. How many more pipe cleaners would finish one more spider?
    steps:
      - text: We do not know the size of a bag, and we do not need it. Each bag makes some whole spiders and 3 extra, so follow only the extras.
        figure:
          type: barModel
          altText: Ten bags leave 3 extra pipe cleaners each.
          bars: [{parts: [{count: 10, text: 3}], fill: yellow, braces: [{text: extras from 10 bags}]}]
      - text: How many pipe cleaners are left when Ty has made all the spiders he can?
        checkpoint:
          options:
            - {text: '3', feedback: That is for one bag. Each of the 10 bags leaves 3.}
            - {text: '6', correct: true, feedback: 'The extras make three more spiders, since $30 = 3 \times 8 + 6$.'}
            - {text: '30', feedback: That is enough for more spiders. A remainder must be less than 8.}
      - text: The last spider has 6 of its 8 legs. Ty needs $8 - 6 = 2$ more pipe cleaners.
        figure:
          type: grid
          altText: The 30 extras fill three rows of 8 and 6 places in a fourth row. Two places are empty.
          rows: ['########', '########', '########', 'yyyyyy..']
          legend: {y: yellow}
          cell: 28
  - gradeBand: 6-8
    stem: A stadium section has 43 rows of 68 seats, and all but 5 seats are taken. After the game, its fans fill shuttles of 23, one shuttle at a time. How many fans ride in the last shuttle?
    steps:
      - text: We need the remainder when $43 \times 68 - 5$ is divided by 23. Removing 23s from a factor does not change that remainder, even if the factor goes below zero.
      - text: Both factors are just short of a multiple of 23, since $43 = 46 - 3$ and $68 = 69 - 1$. Replace them by $-3$ and $-1$.
      - text: The expression becomes $(-3) \times (-1) - 5 = -2$. What does that say about the fans?
        checkpoint:
          options:
            - {text: The last shuttle has 2 empty seats, correct: true, feedback: The total is 2 short of a multiple of 23.}
            - {text: The last shuttle has 2 fans, feedback: 'That would be $+2$. A negative result counts back from a full shuttle.'}
      - text: The last shuttle carries $23 - 2 = 21$ fans.
  - gradeBand: 6-8
    stem: Dara has between 200 and 300 photos. At 8 to a page, 5 are left over. At 6 to a page, 3 are left over. At 5 to a page, 3 are left over. How many photos does she have?
    steps:
      - text: Combine two clues at a time, starting with the largest divisor. The first clue allows 5, 13, 21, 29 and so on. The first of these that leaves 3 when divided by 6 is 21.
      - text: How far apart are the numbers that fit both of these clues?
        checkpoint:
          options:
            - {text: '14', feedback: Adding 14 changes both remainders. The step must be a multiple of 8 and of 6.}
            - {text: '24', correct: true, feedback: It is the least number that fills whole pages of 8 and whole pages of 6.}
            - {text: '48', feedback: 'That skips half of them, because 8 and 6 share a factor.'}
      - text: Step by 24 until the third clue fits too. That happens at 93.
        figure:
          type: table
          altText: The numbers 21, 45, 69 and 93 leave 1, 0, 4 and 3 when divided by 5.
          title: At 5 to a page
          header: column
          rows:
            - [Photos, 21, 45, 69, {text: 93, fill: yellow}]
            - [Left, 1, 0, 4, {text: 3, fill: yellow}]
      - text: All three remainders repeat every $24 \times 5 = 120$. Dara has $93 + 120 = 213$ photos.
