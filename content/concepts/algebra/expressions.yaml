body: |
  A letter holds the place of a number. The **expression** $3n + 2$ means three copies of $n$, and 2 more. To **substitute** is to put a number in the letter's place: when $n$ is 5, you get $3 \times 5 + 2 = 17$.

  ### Why like terms combine

  Three boxes and two more of the same box are five boxes, whatever is inside. So $3n + 2n = 5n$. Pieces that count the same thing are **like terms**. A plain number is not a box, so it is counted separately.

  Parentheses make a package:

  - Doubling doubles all of it, so $2(n + 4) = 2n + 8$.
  - Subtracting removes all of it, so $9 - (n + 4) = 5 - n$.

  To **simplify**, open the packages and combine like terms. Do it before you substitute. The arithmetic gets easier, and a letter may cancel completely.

  ### A made-up symbol is a recipe

  Suppose that $a \star b$ means $2a + b$. It says, "Double the left number, then add the right one." So $3 \star 4$ is 10, but $4 \star 3$ is 11.

  Work inside parentheses first, and feed that result into the next step. If a recipe uses "the larger number" and you cannot tell which that is, try both and check each answer.

  ### When the direct way is too long

  Try small numbers and watch what the rule does. The rule $n \times (10 - n)$ turns both 3 and 7 into 21. Numbers that add to 10 always give the same result.

  Or rewrite the rule. Since $ab$ means $a \times b$, you can write $ab - 5a$ as $a \times (b - 5)$. When $b$ is 5, that is 0, whatever $a$ is.
figure:
  type: barModel
  altText: Three boxes marked n and a piece of 2 make 3n plus 2. With 5 in each box, the same bar makes 17.
  bars:
    - {fill: shade, parts: [{size: 5, text: n, count: 3}, {size: 2, text: 2, fill: yellow}], braces: [{text: 3n + 2, above: true}]}
    - {fill: shade, parts: [{size: 5, text: 5, count: 3}, {size: 2, text: 2, fill: yellow}], braces: [{text: 17}]}
widget:
  type: functionMachine
  steps: [{operation: multiply, by: 2}, {operation: add, by: 2}]
  letter: n
  examples: [[1, 9], [2, 12], [5, 21]]
  adjustable: [firstStep, secondStep]
  challenge:
    prompt: The table comes from $3 \times (n + 2)$. Build a rule without parentheses that gives the same results.
    success: The 3 multiplies both the $n$ and the 2. So $3(n + 2)$ and $3n + 6$ agree for every number.
    matchesExamples: true
recognitionCues:
  - A strange symbol comes with the word "means" or "define".
  - Lengths or amounts are given with letters, or the choices contain letters.
  - A number that you seem to need is never given. It may cancel.
commonMistakes:
  - Reading $3n$ as 35 when $n$ is 5. It means $3 \times 5$.
  - Switching the left and right numbers of a made-up symbol.
  - Multiplying or subtracting only the first thing inside parentheses.
  - Turning $3n + 2$ into $5n$. Only like terms combine.
examples:
  - gradeBand: 3-5
    stem: Let $a \diamond b$ mean $a \times a - b$. What is $5 \diamond (3 \diamond 2)$?
    steps:
      - text: 'Say the recipe in words, so that you do not mix up the sides: multiply the left number by itself, then take away the right number.'
      - text: Parentheses come first. What is $3 \diamond 2$?
        checkpoint:
          options:
            - {text: '1', feedback: 'That is $2 \times 2 - 3$. The left number is 3.'}
            - {text: '4', feedback: 'That is $3 \times 2 - 2$. Both copies of $a$ are 3.'}
            - {text: '7', correct: true, feedback: The recipe gives $3 \times 3 - 2 = 7$.}
      - text: Put 7 in place of the parentheses. What remains is $5 \diamond 7$.
      - text: Use the recipe once more. The answer is $5 \times 5 - 7 = 18$.
  - gradeBand: 3-5
    stem: Pia and Sol start with the same secret number. Pia adds 4 and then triples the result. Sol triples the number and then adds 5. How much greater is Pia's answer than Sol's?
    steps:
      - text: You are not told the number, so call it $n$. Sol's answer is three copies of $n$ and 5 more, or $3n + 5$.
        figure:
          type: barModel
          altText: Sol's bar has three boxes marked n and a 5. Pia's bar so far has one box marked n and a 4, with room for two more copies.
          bars:
            - &solBar {name: Sol, fill: shade, parts: [{size: 6, text: n, count: 3}, {size: 5, text: 5, fill: yellow}]}
            - {name: Pia, fill: shade, parts: [{size: 6, text: n}, {size: 4, text: 4, fill: yellow}, {size: 10, count: 2, dashed: true}]}
      - text: Pia triples $n + 4$. What does she get?
        checkpoint:
          options:
            - {text: $3n + 4$, feedback: 'She added the 4 first, so it is tripled too.'}
            - {text: $3n + 12$, correct: true, feedback: She has three copies of $n$ and three 4s.}
            - {text: $15n$, feedback: The 4s are plain numbers. They do not turn into copies of $n$.}
      - text: Both answers contain $3n$, so the secret number makes no difference. Only the plain numbers do.
        figure:
          type: barModel
          altText: Both bars begin with three boxes marked n. Sol's ends with a 5, and Pia's ends with three 4s.
          bars:
            - *solBar
            - {name: Pia, fill: shade, parts: [{size: 6, text: n, count: 3}, {size: 4, text: 4, count: 3, fill: yellow}], braces: [{text: 12, from: 3}]}
      - text: Pia's answer is always $12 - 5 = 7$ greater.
  - gradeBand: 6-8
    stem: |
      Define $x \star y = 2x - y$. What is the value of this expression when $k = 836$?

      $$k \star (k \star (k \star 1600))$$
    steps:
      - text: The same step happens three times. It turns a number $y$ into $k \star y$. Before using big numbers, see what doing it twice does.
      - text: Doing it once gives $2k - y$. Doing it again gives $2k - (2k - y)$. What is that, simplified?
        checkpoint:
          options:
            - {text: $y$, correct: true, feedback: 'Without parentheses it is $2k - 2k + y$, so only $y$ is left.'}
            - {text: $-y$, feedback: 'The minus sign acts on the whole package, so $-y$ becomes $+y$.'}
            - {text: $4k - y$, feedback: 'The second $2k$ is subtracted, so the two cancel.'}
      - text: So two steps undo each other, and three steps do the same as one. Only $k \star 1600$ is left.
      - text: Now substitute. The value is $2 \times 836 - 1600 = 72$.
  - gradeBand: 6-8
    stem: Let $\spadesuit(x) = 10x - 63$. Dara starts with 11 and applies $\spadesuit$ twenty times, each time to her last result. How many zeros does her final number have?
    steps:
      - text: Twenty rounds are too many, so look for a number that the rule leaves unchanged. If $10x - 63 = x$, then $9x = 63$, so that number is 7. Try measuring from 7.
      - text: Write the input as $7 + d$. What is $10(7 + d) - 63$?
        checkpoint:
          options:
            - {text: $7 + d$, feedback: The 10 multiplies the $d$ as well as the 7.}
            - {text: $7 + 10d$, correct: true, feedback: 'It is $70 + 10d - 63$, and the plain numbers leave 7.'}
            - {text: $17d$, feedback: '7 and $10d$ are not like terms, so they stay separate.'}
      - text: So the rule just multiplies the distance from 7 by 10. Dara starts 4 away, and she ends at $7 + 4 \times 10^{20}$.
        figure:
          type: table
          altText: After 0, 1, 2 and 3 rounds the number is 11, 47, 407 and 4007. Its distance from 7 is 4, 40, 400 and 4000.
          rows:
            - [Rounds, Number, From 7]
            - [0, 11, 4]
            - [1, 47, 40]
            - [2, 407, 400]
            - [3, 4007, 4000]
      - text: The 7 takes the place of the last of twenty zeros. Her final number has $20 - 1 = 19$ zeros.
