body: |
  Multiplying takes a fraction **of** a fraction. Shade $\frac{4}{5}$ of a sheet, then take $\frac{2}{3}$ of that. You get $2 \times 4$ pieces out of $3 \times 5$, so multiply the tops and multiply the bottoms: $\frac{2}{3} \times \frac{4}{5} = \frac{8}{15}$.

  ### Cancel first

  A 3 on top multiplies by 3, and a 3 below divides by 3. Together they do nothing. So a factor of any top **cancels** the same factor of any bottom:

  $$\frac{2}{\cancel{3}} \times \frac{\cancel{3}}{\cancel{5}} \times \frac{\cancel{5}}{11} = \frac{2}{11}$$

  Turn mixed numbers into fractions before you start: $2\frac{1}{3} = \frac{7}{3}$. A product is a whole number only if all its bottoms cancel down to 1.

  ### Flip to undo

  Flip $\frac{3}{5}$ to get its **reciprocal**, $\frac{5}{3}$. Their product is 1, so multiplying by $\frac{5}{3}$ undoes multiplying by $\frac{3}{5}$. If you flip every fraction in a product, the answer flips too.

  ### Why dividing flips

  $4 \div \frac{2}{3}$ asks how many scoops of $\frac{2}{3}$ cup fill 4 cups. There are $4 \times 3 = 12$ thirds, and each scoop takes 2, so 6 scoops. You multiplied by 3 and divided by 2. To divide, **multiply by the reciprocal**:

  $$4 \div \frac{2}{3} = 4 \times \frac{3}{2} = 6$$

  Dividing also finds a missing factor, such as a rectangle's side from its area.

  ### Stacked fractions

  The main bar of a stack means "divided by":

  $$\frac{\;\frac{3}{4}\;}{\frac{9}{10}} = \frac{3}{4} \times \frac{10}{9} = \frac{5}{6}$$
figure:
  type: panels
  altText: Four of a sheet's five columns are shaded. Then two of its three rows are marked, which picks 8 of the 15 small pieces.
  between: arrow
  panels:
    - type: geometry
      caption: 4/5 of the sheet
      shapes:
        - {rect: [0, 0, 5, 4.5], fill: white}
        - {rect: [0, 0, 4, 4.5], fill: yellow}
        - {rect: [1, 0, 2, 4.5], fill: none, width: thin}
        - {line: [[2, 0], [2, 4.5]], width: thin}
    - type: geometry
      caption: 2/3 of that
      shapes:
        - {rect: [0, 0, 5, 4.5], fill: white}
        - {rect: [0, 0, 4, 4.5], fill: yellow}
        - {rect: [0, 1.5, 4, 3], fill: green, width: thick}
        - {rect: [1, 0, 2, 4.5], fill: none, width: thin}
        - {line: [[2, 0], [2, 4.5]], width: thin}
        - {rect: [0, 1.5, 5, 1.5], fill: none, width: thin}
widget:
  type: fractionProduct
  width: [2, 6]
  height: [1, 4]
  challenge:
    prompt: Make the green part exactly $\frac{5}{8}$ of the square.
    success: Three rows of 5 are 15 of the 24 pieces. A factor of 3 cancels, so $\frac{3}{4} \times \frac{5}{6} = \frac{5}{8}$.
    product: 5/8
recognitionCues:
  - The story takes a fraction of a fraction.
  - A long product has the same factors above and below.
  - You need to know how many times a fraction fits into an amount.
  - A stretch or a shrink has to be undone.
commonMistakes:
  - Multiplying the wholes and the fractions of mixed numbers separately. $1\frac{1}{2} \times 1\frac{1}{2}$ is $2\frac{1}{4}$, not $1\frac{1}{4}$.
  - Flipping the first fraction of a division. Flip the one that you divide by.
  - Canceling across a plus or minus sign. Only factors cancel.
examples:
  - gradeBand: 3-5
    stem: A bird feeder holds $4\frac{1}{2}$ cups of seed. Right now it is $\frac{5}{6}$ full. The finches eat $\frac{3}{8}$ of a cup each day. How many days will the seed last?
    steps:
      - text: |
          First find how much seed there is. It is $\frac{5}{6}$ **of** $4\frac{1}{2}$ cups. Write $4\frac{1}{2}$ as 9 halves, and cancel a 3 from the 6 and the 9:

          $$\frac{5}{6} \times \frac{9}{2} = \frac{5}{2} \times \frac{3}{2} = \frac{15}{4}$$
        figure:
          type: barModel
          altText: A bar of 4 and a half cups has 6 parts. The 5 shaded parts make fifteen fourths of a cup.
          bars:
            - {parts: 6, shaded: 5, braces: [{text: 4 1/2 cups, above: true}, {text: 15/4 cups, to: 5}]}
      - text: Now count how many times $\frac{3}{8}$ fits into $\frac{15}{4}$. Which product does that?
        checkpoint:
          options:
            - {text: '$\frac{15}{4} \times \frac{3}{8}$', feedback: 'That takes $\frac{3}{8}$ of the seed. To divide, flip the daily amount.'}
            - {text: '$\frac{15}{4} \times \frac{8}{3}$', correct: true, feedback: 'Each cup has 8 eighths, and each day uses 3 of them.'}
            - {text: '$\frac{4}{15} \times \frac{3}{8}$', feedback: That flips the seed. Flip the fraction that you divide by.}
      - text: 'Cancel before multiplying: $15 \div 3 = 5$ and $8 \div 4 = 2$. The seed lasts $5 \times 2 = 10$ days.'
        figure:
          type: barModel
          altText: Ten daily portions fit exactly under the shaded seed.
          bars:
            - {parts: 6, shaded: 5, braces: [{text: 4 1/2 cups, above: true}]}
            - {parts: [{size: 0.5, text: 3/8, count: 10}], braces: [{text: 10 days}]}
  - gradeBand: 3-5
    stem: A machine multiplies a number by $\frac{4}{7}$, then by $\frac{7}{9}$, and then by $1\frac{4}{5}$. Out comes 20. What number went in?
    steps:
      - text: |
          Undoing three steps is slow, so join them into one. Write $1\frac{4}{5}$ as $\frac{9}{5}$, and cancel:

          $$\frac{4}{\cancel{7}} \times \frac{\cancel{7}}{\cancel{9}} \times \frac{\cancel{9}}{5} = \frac{4}{5}$$
        figure:
          type: geometry
          altText: An unknown number times four fifths gives 20.
          shapes:
            - {circle: [0, 0], r: 1, fill: yellow, label: '?'}
            - {circle: [8, 0], r: 1, fill: shade, label: 20}
            - {line: [[1.3, 0.3], [6.7, 0.3]], arrow: true, label: × 4/5, side: n}
      - text: The whole machine just multiplies by $\frac{4}{5}$. What undoes that?
        checkpoint:
          options:
            - {text: 'Multiplying by $\frac{5}{4}$', correct: true, feedback: '$\frac{4}{5} \times \frac{5}{4} = 1$, so you are back at the start.'}
            - {text: 'Adding $\frac{1}{5}$ of 20', feedback: 'The machine took away a fifth of the starting number, not a fifth of 20.'}
      - text: The number that went in was $20 \times \frac{5}{4} = 25$.
        figure:
          type: geometry
          altText: 25 times four fifths gives 20, and 20 times five fourths gives 25 back.
          shapes:
            - {circle: [0, 0], r: 1, fill: yellow, label: 25}
            - {circle: [8, 0], r: 1, fill: shade, label: 20}
            - {line: [[1.3, 0.3], [6.7, 0.3]], arrow: true, label: × 4/5, side: n}
            - {line: [[6.7, -0.3], [1.3, -0.3]], arrow: true, color: orange, label: × 5/4, side: s}
  - gradeBand: 6-8
    stem: A magic vine's length is multiplied by $1\frac{2}{3}$ on day 1, by $1\frac{2}{5}$ on day 2, by $1\frac{2}{7}$ on day 3, and so on. After how many days is it 11 times as long as at first?
    steps:
      - text: |
          Mixed numbers hide what cancels, so write them as fractions:

          $$\frac{5}{3} \times \frac{7}{5} \times \frac{9}{7} \times \cdots$$
      - text: Each numerator cancels the next denominator. For the product to be 11, what must the **last** numerator be?
        checkpoint:
          options:
            - {text: '11', feedback: 'The first denominator never cancels, so that leaves $\frac{11}{3}$.'}
            - {text: '33', correct: true, feedback: 'Only the last numerator and the first denominator survive: $\frac{33}{3} = 11$.'}
      - text: Each day, the surviving numerator grows by 2, from $\frac{3}{3}$ at the start to $\frac{33}{3}$.
        figure:
          type: table
          header: column
          altText: The product is five thirds after day 1, seven thirds after day 2 and nine thirds after day 3. It is thirty-three thirds on an unknown day.
          rows:
            - [Day, 1, 2, 3, …, {text: '?', fill: yellow}]
            - [Product, 5/3, 7/3, 9/3, …, 33/3]
      - text: That takes $(33 - 3) \div 2 = 15$ days.
  - gradeBand: 6-8
    stem: A rectangular rug has an area of $3\frac{3}{4}$ square yards. Its length is $1\frac{2}{3}$ times its width. How many yards wide is it?
    figure:
      type: geometry
      altText: A rectangle with area 3 and three fourths and width w.
      shapes:
        - {rect: [0, 0, 5, 3], fill: shade, label: area 3 3/4}
        - {length: [[0, 0], [0, 3]], label: w, side: w}
    steps:
      - text: Draw a square on the width. The rug is that square stretched to $1\frac{2}{3}$ times its length, so $w \times w \times \frac{5}{3} = \frac{15}{4}$.
        figure:
          type: geometry
          altText: The rug is a square of side w, plus two more thirds of that square.
          shapes:
            - {rect: [0, 0, 5, 3], fill: shade}
            - {line: [[4, 0], [4, 3]], dashed: true, width: thin}
            - {rect: [0, 0, 3, 3], fill: cream, color: orange, label: w × w}
            - {length: [[0, 0], [0, 3]], label: w, side: w}
            - {text: 1/3, at: [3.5, 1.5]}
            - {text: 1/3, at: [4.5, 1.5]}
      - text: Undo the stretch. What is the area of the square?
        checkpoint:
          options:
            - {text: '$\frac{25}{4}$', feedback: 'That multiplies by $\frac{5}{3}$ again. The square is smaller than the rug.'}
            - {text: '$\frac{4}{9}$', feedback: 'That flips the area. Flip $\frac{5}{3}$, the fraction that you divide by.'}
            - {text: '$\frac{9}{4}$', correct: true, feedback: '$\frac{15}{4} \times \frac{3}{5} = \frac{9}{4}$.'}
      - text: Multiplying a fraction by itself squares its top and its bottom. Since $\frac{3}{2} \times \frac{3}{2} = \frac{9}{4}$, the rug is $1\frac{1}{2}$ yards wide.
  - gradeBand: 6-8
    stem: Ines multiplies a positive fraction by $2\frac{2}{5}$. Joel divides the same fraction by $\frac{7}{18}$. Both get whole numbers. What is the smallest that the fraction could be?
    steps:
      - text: |
          Call it $\frac{a}{b}$, in simplest form. Write both results as products, to see what has to cancel:

          $$\frac{a}{b} \times \frac{12}{5} \qquad \frac{a}{b} \times \frac{18}{7}$$
      - text: The 5 cannot cancel with 12, nor the 7 with 18. So $a$ must hold both factors, and it is at least $5 \times 7 = 35$.
      - text: A greater $b$ makes the fraction smaller, but $b$ must cancel completely in both products. What is the greatest $b$?
        checkpoint:
          options:
            - {text: '6', correct: true, feedback: It is the greatest number that divides both 12 and 18.}
            - {text: '12', feedback: 'That works for Ines, but Joel is left with a 2 below.'}
            - {text: '36', feedback: 'To cancel, $b$ must be a factor of 12 and 18, not a multiple.'}
      - text: The smallest fraction is $\frac{35}{6}$. It gives Ines 14 and Joel 15.
