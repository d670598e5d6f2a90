body: |
  To find $\frac{3}{5}$ of 20, split 20 into 5 equal parts and take 3 of them. **One part** is $20 \div 5 = 4$, so three parts are $3 \times 4 = 12$.

  ### Why one part is the key

  All the parts are equal, so knowing one tells you everything. It even takes you backward.

  Say $\frac{2}{7}$ of a class is 8 children. Those 8 fill 2 parts, so one part is $8 \div 2 = 4$. The **whole** class is $7 \times 4 = 28$.

  You can also read $\frac{2}{7}$ as "2 out of every 7" and study one small group of 7. Children cannot be split, so the whole must be a multiple of 7.

  ### A fraction of what is left

  Always ask, "A fraction of **what**?" Eat $\frac{1}{3}$ of 12 grapes, and 8 are left. Now $\frac{1}{4}$ of **the rest** means a fourth of 8. Eat those 2, and 6 remain.

  For a shortcut, use the fractions that **stay**. First $\frac{2}{3}$ of the grapes stay, then $\frac{3}{4}$ of those. Multiply the tops, and multiply the bottoms:

  $$\frac{2}{3} \times \frac{3}{4} = \frac{6}{12} = \frac{1}{2}$$

  You can multiply in any order, so the order of the snacks does not change what is left.

  ### One amount, two wholes

  The same 6 marbles can be $\frac{2}{3}$ of your bag and $\frac{1}{4}$ of mine. Rebuild each whole from them. Your thirds hold 3 each, so you have 9. My fourths hold 6 each, so I have 24.

  If you are not told the shared amount, draw it as 6 small parts. The wholes are then 9 parts and 24 parts.
figure:
  type: barModel
  altText: A bar of 20 is split into five parts of 4. Three shaded parts make 12.
  bars:
    - parts: [{text: 4, count: 5}]
      shaded: 3
      braces: [{text: 20 in all, above: true}, {text: 3 parts make 12, to: 3}]
widget:
  type: fractionBars
  first: [1, 4]
  amount: 28
  adjustable: [firstDenominator, firstNumerator]
  challenge:
    prompt: What fraction of 28 is 12? Cut the bar into equal parts, and shade parts that add up to 12.
    success: Seven equal parts hold 4 each, and three of them make 12. So 12 is $\frac{3}{7}$ of 28.
    part: 12
recognitionCues:
  - A fraction is followed by the word "of."
  - You know how much was used or is left, and you need the starting amount.
  - The story says "of the rest" or "of what remains."
  - One gift or overlap is described by two different fractions.
commonMistakes:
  - Dividing by the bottom when you know the part. If $\frac{3}{4}$ is 12, one part is $12 \div 3 = 4$.
  - Taking the second fraction of the starting amount when the story says "of the rest."
  - Giving the part that was used when the question asks what is left.
examples:
  - gradeBand: 3-5
    stem: Wren has placed $\frac{5}{8}$ of the pieces of a jigsaw puzzle. She has placed 14 more pieces than she has left. How many pieces does the puzzle have?
    steps:
      - text: Eighths are 8 equal parts. Wren has placed 5 parts, so 3 parts are left. Line them up to compare.
        figure:
          type: barModel
          altText: The placed pieces fill 5 parts. The pieces left fill 3 parts.
          bars:
            - {name: Placed, parts: 5}
            - {name: Left, parts: 3}
          total: '?'
      - text: How many parts do the 14 extra pieces fill?
        checkpoint:
          options:
            - {text: 2 parts, correct: true, feedback: 'The top bar is $5 - 3 = 2$ parts longer.'}
            - {text: 3 parts, feedback: Those are the pieces left. The 14 is the difference between the bars.}
            - {text: 5 parts, feedback: Those are all the placed pieces. The 14 is only how many **more** she has placed.}
      - text: Two parts hold 14 pieces, so one part holds $14 \div 2 = 7$.
        figure:
          type: barModel
          altText: The two extra parts make 14, so each of the 8 parts is 7.
          bars:
            - {name: Placed, parts: [{text: 7, count: 5}], braces: [{text: 14, from: 3, above: true}]}
            - {name: Left, parts: [{text: 7, count: 3}]}
          total: '?'
      - text: The whole puzzle has $8 \times 7 = 56$ pieces.
  - gradeBand: 3-5
    stem: At a ferry's first stop, $\frac{1}{3}$ of the cars drive off. At the second stop, $\frac{1}{4}$ of the **remaining** cars drive off. Now 15 cars are left. How many were there at first?
    steps:
      - text: Draw all the cars as one bar. After the first stop, 2 of its 3 parts remain.
        figure:
          type: barModel
          altText: A bar in thirds. One third leaves at the first stop, and two thirds remain.
          bars:
            - parts: [{text: 1st, fill: white}, {count: 2}]
              braces: [{text: remaining, from: 1, above: true}]
      - text: You need a fourth of those 2 parts, so cut every part in half. Now the bar has 6 small parts, and 4 of them remain.
        figure:
          type: barModel
          altText: The bar in sixths. Two sixths leave at the first stop, and four remain.
          bars:
            - parts: [{text: 1st, fill: white, count: 2}, {count: 4}]
              braces: [{text: remaining, from: 2, above: true}]
      - text: How many small parts are still on the ferry after the second stop?
        checkpoint:
          options:
            - {text: '1', feedback: That is the part that drives off. Count the parts that stay.}
            - {text: '3', correct: true, feedback: 'A fourth of 4 parts is 1 part, and $4 - 1 = 3$.'}
            - {text: '5', feedback: Two parts already drove off at the first stop.}
      - text: Those 3 parts hold 15 cars, so each holds $15 \div 3 = 5$. At first there were $6 \times 5 = 30$ cars.
        figure:
          type: barModel
          altText: Six parts of 5 make 30. Two parts leave first, one leaves second, and three parts make the 15 left.
          bars:
            - parts: [{text: 5, fill: white, count: 2}, {text: 5, fill: yellow}, {text: 5, count: 3}]
              braces:
                - {text: 30 cars, above: true}
                - {text: 1st, to: 2}
                - {text: 2nd, from: 2, to: 3}
                - {text: 15 left, from: 3}
  - gradeBand: 6-8
    stem: Dina and Kofi each buy the same kite. It costs $\frac{3}{4}$ of Dina's savings but only $\frac{2}{5}$ of Kofi's. Afterward, they have \$44 left between them. What does one kite cost?
    steps:
      - text: The price links two different wholes. It is 3 of Dina's fourths and 2 of Kofi's fifths, so call it 6 small parts, which split both ways.
      - text: Each of Dina's fourths is $6 \div 3 = 2$ parts, so she started with 8 parts. How many did Kofi start with?
        figure:
          type: barModel
          altText: The kite takes 6 of Dina's 8 parts. It also takes 6 parts of Kofi's longer bar, whose rest is unknown.
          bars:
            - {name: Dina, parts: 8, shaded: 6, fill: shade, braces: [{text: kite, to: 6, above: true}]}
            - {name: Kofi, parts: [{count: 6}, {size: 9, text: '?'}], shaded: 6, fill: shade}
        checkpoint:
          options:
            - {text: '10', feedback: 'His fifths are bigger than her fourths. Just two of them make 6 parts.'}
            - {text: '15', correct: true, feedback: 'One fifth is $6 \div 2 = 3$ parts, and $5 \times 3 = 15$.'}
            - {text: '30', feedback: 'The kite is two fifths of his savings, not one fifth.'}
      - text: Dina has 2 parts left and Kofi has 9. Those 11 parts make \$44, so one part is $44 \div 11 = 4$ dollars.
        figure:
          type: barModel
          altText: After 6 parts for the kite, Dina has 2 parts left and Kofi has 9.
          bars:
            - name: Dina
              parts: [{count: 6, fill: shade}, {count: 2, fill: yellow}]
              braces: [{text: kite, to: 6, above: true}, {text: $8, from: 6, above: true}]
            - name: Kofi
              parts: [{count: 6, fill: shade}, {count: 9, fill: yellow}]
              braces: [{text: $36, from: 6}]
      - text: One kite costs $6 \times 4 = 24$ dollars.
  - gradeBand: 6-8
    stem: Sunlight passes through three tinted panes. Each blocks a fixed fraction of the light that reaches it. The first blocks $\frac{1}{4}$ and the last blocks $\frac{2}{5}$. In all, $\frac{3}{10}$ of the light gets through. What fraction does the middle pane block?
    steps:
      - text: Each pane multiplies the light by the fraction that it lets **through**. Order does not matter in a product, so imagine the unknown pane last.
      - text: What fraction of the light gets through the two known panes?
        checkpoint:
          options:
            - {text: '$\frac{1}{10}$', feedback: That multiplies the fractions blocked. Multiply the fractions that get through.}
            - {text: '$\frac{7}{20}$', feedback: 'That takes both fractions from the full light. A pane only blocks part of what reaches it.'}
            - {text: '$\frac{9}{20}$', correct: true, feedback: '$\frac{3}{4} \times \frac{3}{5} = \frac{9}{20}$.'}
      - text: Count in twentieths. The unknown pane receives 9 parts. Since $\frac{3}{10} = \frac{6}{20}$, it lets 6 parts through.
        figure:
          type: barModel
          altText: The sunlight is 20 parts. Nine parts go into the unknown pane. Six come out, and three are blocked.
          bars:
            - {name: Sun, parts: 20, fill: yellow}
            - {name: In, parts: 9, fill: yellow}
            - {name: Out, parts: 9, shaded: 6, fill: yellow, braces: [{text: blocked, from: 6}]}
      - text: It stops 3 of the 9 parts that reach it, so the middle pane blocks $\frac{3}{9} = \frac{1}{3}$.
