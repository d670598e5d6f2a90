body: |
  Which is more, $\frac{3}{4}$ or $\frac{5}{8}$? Cut every fourth in two, and $\frac{3}{4}$ becomes $\frac{6}{8}$. Now the pieces match, and 6 of them beat 5.

  ### Why renaming works

  Twice as many pieces, each half as big, is the same amount. So multiplying or dividing the top (**numerator**) and bottom (**denominator**) by the same number gives an **equivalent** fraction, another name for that amount.

  Divide until only 1 goes into both, and you have **simplest form**. Every other name is that one scaled up:

  $$\frac{2}{5} = \frac{4}{10} = \frac{6}{15}$$

  The gap between top and bottom scales too: 3, 6, 9. So does their sum: 7, 14, 21. Any number that divides both top and bottom also divides their gap.

  ### Match bottoms or tops

  With equal bottoms, more pieces win. With equal tops, bigger pieces win, so $\frac{2}{7} = \frac{4}{14}$ beats $\frac{4}{15}$. Match whichever is easier.

  ### Measure from a benchmark

  A **benchmark** is an easy number nearby, such as 0, $\frac{1}{2}$ or 1.

  - Double the top. If that beats the bottom, the fraction is more than half.
  - Near 1, look at what is missing. $\frac{8}{9}$ lacks only $\frac{1}{9}$, so it beats $\frac{5}{6}$, which lacks $\frac{1}{6}$.

  Gaps from a half work the same way: $\frac{4}{7} = \frac{8}{14}$ is just $\frac{1}{14}$ over.

  ### Joining two scores

  You make 1 of 2 shots, then 3 of 4. In all you made 4 of 6, and $\frac{4}{6}$ lands between $\frac{1}{2}$ and $\frac{3}{4}$. A better batch pulls your fraction up, and a worse one pulls it down.
figure:
  type: barModel
  altText: Three bars of equal length. Three fourths and six eighths reach equally far. Five eighths is one piece shorter.
  bars:
    - {name: 3/4, parts: 4, shaded: 3, length: 1, fill: shade}
    - {name: 6/8, parts: 8, shaded: 6, length: 1, fill: shade}
    - {name: 5/8, parts: 8, shaded: 5, length: 1, fill: yellow}
widget:
  type: fractionBars
  first: [2, 3]
  second: [3, 5]
  adjustable: [firstSplit, secondSplit]
  challenge:
    prompt: By how much does purple win? Cut both bars until their pieces are the same size.
    success: Purple is ahead by just $\frac{1}{15}$ of a bar. Matching pieces settle even a close race.
    samePieceSize: true
recognitionCues:
  - You must find the greatest, least or closest of several fractions.
  - An unknown fraction is trapped between two others.
  - The question says "simplest form" or "lowest terms."
  - Scores are out of different totals, like 7 of 9 and 11 of 14.
commonMistakes:
  - Thinking that a bigger bottom makes a bigger fraction. It makes smaller pieces.
  - Adding the same number to the top and bottom to rename a fraction. Multiply or divide instead.
  - Picking the biggest gap from 1. The biggest fraction is missing the least.
examples:
  - gradeBand: 3-5
    stem: Three snails race along one log. Ada has gone $\frac{4}{9}$ of the way, Bix $\frac{3}{5}$, and Moe $\frac{6}{11}$. Who is in the lead?
    steps:
      - text: Ninths, fifths and elevenths are hard to match, so try a benchmark. Which snail is **not** halfway yet?
        checkpoint:
          options:
            - {text: Ada, correct: true, feedback: 'Double 4 is only 8, which is less than 9. The others are past halfway.'}
            - {text: Bix, feedback: 'Bix has the fewest pieces, but they are big. Double 3 is more than 5.'}
            - {text: Moe, feedback: 'Elevenths are small, but double 6 is more than 11.'}
      - text: 'That leaves Bix and Moe. Their tops, 3 and 6, are easy to match: $\frac{3}{5} = \frac{6}{10}$.'
      - text: Which is more, $\frac{6}{11}$ or $\frac{6}{10}$?
        checkpoint:
          options:
            - {text: '$\frac{6}{11}$', feedback: Cutting the log into more pieces makes each piece shorter.}
            - {text: '$\frac{6}{10}$', correct: true, feedback: 'Both are 6 pieces, and tenths are longer than elevenths.'}
      - text: So $\frac{3}{5} > \frac{6}{11} > \frac{4}{9}$, and Bix is in the lead.
        figure:
          type: barModel
          altText: Bars for four ninths, six tenths and six elevenths. Six tenths reaches farthest.
          bars:
            - {name: Ada, parts: 9, shaded: 4, length: 1}
            - {name: Bix, parts: 10, shaded: 6, length: 1}
            - {name: Moe, parts: 11, shaded: 6, length: 1}
  - gradeBand: 3-5
    stem: The code for a treasure chest is a fraction equal to $\frac{12}{20}$. Its bottom is 14 more than its top. What is the code?
    steps:
      - text: Every name for a fraction is its simplest form scaled up, so find that first. What is $\frac{12}{20}$ in simplest form?
        checkpoint:
          options:
            - {text: '$\frac{1}{9}$', feedback: Taking 11 from both numbers changes the value. Divide instead.}
            - {text: '$\frac{6}{10}$', feedback: 'That is equal, but 6 and 10 can still be divided by 2.'}
            - {text: '$\frac{3}{5}$', correct: true, feedback: Both numbers were divided by 4.}
      - text: In $\frac{3}{5}$, the bottom is 2 more than the top. Scale the fraction up, and that gap scales with it.
        figure:
          type: table
          altText: Times 1 gives 3 over 5, with a gap of 2. Times 2 gives 6 over 10, gap 4. Times 3 gives 9 over 15, gap 6. The row with a gap of 14 is unknown.
          rows:
            - [Scale, Top, Bottom, Gap]
            - [× 1, 3, 5, 2]
            - [× 2, 6, 10, 4]
            - [× 3, 9, 15, 6]
            - [{text: '?', fill: yellow}, '', '', 14]
      - text: The gap must grow from 2 to 14, so multiply the top and bottom by $14 \div 2 = 7$.
      - text: The code is $\frac{3 \times 7}{5 \times 7} = \frac{21}{35}$.
        figure:
          type: table
          altText: The last row is filled in. Times 7 gives 21 over 35, with a gap of 14.
          rows:
            - [Scale, Top, Bottom, Gap]
            - [× 1, 3, 5, 2]
            - [× 2, 6, 10, 4]
            - [× 3, 9, 15, 6]
            - [× 7, {text: 21, fill: yellow}, {text: 35, fill: yellow}, 14]
  - gradeBand: 6-8
    stem: In a typing contest, Eli spelled $\frac{23}{25}$ of his words correctly. Noor misspelled 6 words, yet her fraction correct was greater than his. What is the least number of words she could have typed?
    steps:
      - text: Both scores are near 1, so compare what is missing. Eli misspelled $\frac{2}{25}$ of his words. If Noor typed $n$ words, she misspelled $\frac{6}{n}$ of hers, and that must be smaller.
      - text: 'Her denominator is unknown, so match the numerators: $\frac{2}{25} = \frac{6}{75}$.'
      - text: When is $\frac{6}{n}$ less than $\frac{6}{75}$?
        checkpoint:
          options:
            - {text: When $n < 75$, feedback: Six mistakes in fewer words would be a greater share of mistakes.}
            - {text: When $n > 75$, correct: true, feedback: The same 6 mistakes are spread over more words.}
      - text: With 75 words she would only tie, so the fewest she could have typed is 76.
  - gradeBand: 6-8
    stem: Tomas has won exactly 12 chess games. Winning 3 of his next 5 would raise his fraction of games won. Winning 6 of his next 11 instead would lower it. How many games has he played?
    steps:
      - text: A new batch pulls his record toward the batch's own fraction. A batch of $\frac{3}{5}$ pulls it up. Where is his record now?
        checkpoint:
          options:
            - {text: 'Below $\frac{3}{5}$', correct: true, feedback: Only a batch that beats his record can raise it.}
            - {text: 'At $\frac{3}{5}$', feedback: Then the batch would leave it unchanged.}
            - {text: 'Above $\frac{3}{5}$', feedback: Then the batch would be worse than his record and pull it down.}
      - text: |
          A batch of $\frac{6}{11}$ pulls it down, so his record is above that. With $n$ games played:

          $$\frac{6}{11} < \frac{12}{n} < \frac{3}{5}$$
        figure:
          type: geometry
          altText: On a number line, his record lies between six elevenths and three fifths. An arrow points from it toward each of them.
          points: &recordPoints {l: [1, 0], m: [4.8, 0], r: [9, 0]}
          shapes:
            - {line: [[0, 0], [10, 0]]}
            - {dots: l r}
            - {dots: [m], color: orange}
            - {line: [[4.5, 0.7], [1.4, 0.7]], arrow: true, color: purple, label: down, side: n}
            - {line: [[5.1, 0.7], [8.6, 0.7]], arrow: true, color: purple, label: up, side: n}
            - {text: 6/11, at: l, side: s}
            - {text: '{12/n}', at: m, side: s, color: orange}
            - {text: 3/5, at: r, side: s}
      - text: 'Give both limits the numerator 12: $\frac{6}{11} = \frac{12}{22}$ and $\frac{3}{5} = \frac{12}{20}$.'
        figure:
          type: geometry
          altText: Twelve over n lies between twelve over 22 and twelve over 20.
          points: *recordPoints
          shapes:
            - {line: [[0, 0], [10, 0]]}
            - {dots: l r}
            - {dots: [m], color: orange}
            - {line: [[4.5, 0.7], [1.4, 0.7]], arrow: true, color: purple, label: down, side: n}
            - {line: [[5.1, 0.7], [8.6, 0.7]], arrow: true, color: purple, label: up, side: n}
            - {text: 12/22, at: l, side: s}
            - {text: '{12/n}', at: m, side: s, color: orange}
            - {text: 12/20, at: r, side: s}
      - text: Now $n$ is trapped between 20 and 22. Tomas has played 21 games.
