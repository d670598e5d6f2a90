body: |
  **Percent** means "out of 100," and the whole is always 100%. If the whole is 40 beads, then every 10% is 4 beads. So 30% of the beads is $3 \times 4 = 12$.

  ### Three questions, one bar

  - **What percent?** For 7 out of 20, write the fraction in hundredths: $\frac{7}{20} = \frac{35}{100} = 35\%$. Each of the 20 things is worth 5%.
  - **What part?** Multiply: 15% of 60 is $0.15 \times 60 = 9$.
  - **What whole?** Step through a small percent. If 35% is 21, then 5% is 3, and 100% is 60.

  ### Why the steps work

  Every 1% is the same size, one hundredth of the whole. So percents of one whole can be added, subtracted and scaled. If two groups cover everyone and add to 110%, then 10% are in both.

  Half the percent of double the whole is the same amount: 8% of 50 equals 4% of 100.

  ### Circle graphs

  The full circle is 100% and $360^\circ$. Each 10% takes $36^\circ$, and a right angle is 25%.

  ### Percent of what?

  The words after "of" name the whole. The same 6 students are 20% of a class of 30 but 50% of a team of 12. Halve a whole, and an unchanged part's percent doubles.

  When the wholes differ, turn every percent into a count. If no count is given, **pretend there are 100**.
figure:
  type: barModel
  altText: A bar of 40 beads has ten parts of 4 beads. Three shaded parts are 30 percent, or 12 beads.
  bars:
    - parts: [{text: 4, count: 10}]
      shaded: 3
      braces: [{text: 100% is 40, above: true}, {text: 30% is 12, to: 3}]
widget:
  type: percentBar
  whole: 40
  percent: 30
  adjustable: [whole]
  challenge:
    prompt: 27 is 30% of what number? Change the whole to find out.
    success: If 30% is 27, then 10% is 9 and 100% is 90. The same percent of a bigger whole is a bigger amount.
    part: 27
recognitionCues:
  - The question asks "what percent of" a group.
  - One amount is known both as a count and as a percent.
  - A circle graph is labeled with percents or angles.
commonMistakes:
  - Dividing by the other part instead of the whole. With 1 cat and 4 dogs, cats are 20%, not 25%.
  - Adding or averaging percents of different wholes.
  - Keeping the old whole after things are added or removed.
examples:
  - gradeBand: 3-5
    stem: Kai earns a prize when 60% of the spaces on his reading chart have stars. How many more stars does he need?
    figure:
      type: grid
      altText: A chart with 5 rows of 5 spaces. Nine spaces have stars.
      cell: 36
      rows: ['*****', '****.', '.....', '.....', '.....']
      legend: {'*': yellow star}
    steps:
      - text: The whole chart is 100%, shared equally by 25 spaces. What is one space worth?
        checkpoint:
          options:
            - {text: 1%, feedback: That would be true for a chart with 100 spaces.}
            - {text: 4%, correct: true, feedback: '$100 \div 25 = 4$.'}
            - {text: 25%, feedback: Then just four spaces would fill the whole chart.}
      - text: Each star adds 4%, so reaching 60% takes $60 \div 4 = 15$ stars.
        figure:
          type: grid
          altText: Each row adds 20 percent, so three full rows make 60 percent. Six spaces in those rows still have no star.
          cell: 36
          rows: ['*****', '****o', 'ooooo', '.....', '.....']
          legend: {'*': yellow star, o: shade}
          right: [20%, 40%, 60%, 80%, 100%]
      - text: Kai already has 9 stars. He needs $15 - 9 = 6$ more.
  - gradeBand: 3-5
    stem: The circle graph shows what Mei did with her dog-walking money. She saved \$32. How many dollars did she spend on books?
    figure:
      type: geometry
      altText: A circle graph. Gifts take a right angle, books take 35 percent, and the rest is saved.
      points: &graphPoints {o: [0, 0], e: [3, 0], n: [0, 3]}
      frame: [-4.2, -3, 4.2, 3]
      shapes:
        - {sector: o, r: 3, from: 0, to: 90, fill: yellow, label: Gifts}
        - {sector: o, r: 3, from: 90, to: 216, fill: shade, label: "Books\n35%"}
        - {sector: o, r: 3, from: 216, to: 360, fill: blue, label: Saved}
        - {right: e o n}
    steps:
      - text: You know her savings in dollars, so find them as a percent too. The gifts take a right angle, which is a quarter of the circle, or 25%.
      - text: The slices add to 100%, so she saved $100 - 35 - 25 = 40$ percent.
        figure:
          type: geometry
          altText: Gifts are 25 percent, books are 35 percent, and the 40 percent saved is 32 dollars.
          points: *graphPoints
          frame: [-4.2, -3, 4.2, 3]
          shapes:
            - {sector: o, r: 3, from: 0, to: 90, fill: yellow, label: "Gifts\n25%"}
            - {sector: o, r: 3, from: 90, to: 216, fill: shade, label: "Books\n35%"}
            - {sector: o, r: 3, from: 216, to: 360, fill: blue, label: "Saved\n40% is $32"}
            - {right: e o n}
      - text: Both 40% and 35% are made of 5% steps. If 40% is \$32, how much is 5%?
        checkpoint:
          options:
            - {text: \$4, correct: true, feedback: 'There are 8 steps in 40%, and $32 \div 8 = 4$.'}
            - {text: \$1.60, feedback: 'That is 5% of \$32, but \$32 is not the whole.'}
            - {text: \$8, feedback: 'There are 8 steps in 40%. Share the \$32 among them.'}
      - text: Books take 7 of those steps, so Mei spent $7 \times 4 = 28$ dollars on books.
  - gradeBand: 6-8
    stem: At a rental shop, 20% of the bikes are electric. There is a basket on 90% of the electric bikes and on 15% of the others. What percent of the bikes with baskets are electric?
    steps:
      - text: 'The percents have different wholes, so turn them into counts. Pretend there are 100 bikes: 20 electric and 80 others.'
        figure:
          type: table
          header: both
          altText: Of 100 bikes, 20 are electric and 80 are not. The baskets are not counted yet.
          rows:
            - ['', Bikes, Baskets]
            - [Electric, 20, '?']
            - [Other, 80, '?']
            - [Total, 100, '?']
      - text: Baskets are on $0.9 \times 20 = 18$ electric bikes and $0.15 \times 80 = 12$ others.
        figure:
          type: table
          header: both
          altText: Baskets are on 18 electric bikes and 12 others, 30 in all.
          rows:
            - ['', Bikes, Baskets]
            - [Electric, 20, {text: 18, fill: yellow}]
            - [Other, 80, 12]
            - [Total, 100, 30]
      - text: The part is the 18 electric bikes with baskets. Which whole does the question ask about?
        checkpoint:
          options:
            - {text: '100', feedback: 'That would answer "what percent of **all** the bikes."'}
            - {text: '20', feedback: That only gives back the 90% of electric bikes that have baskets.}
            - {text: '30', correct: true, feedback: 'The words after "of" are "the bikes with baskets."'}
      - text: Of the bikes with baskets, $\frac{18}{30} = \frac{3}{5} = 60\%$ are electric.
  - gradeBand: 6-8
    stem: Mysteries make up 30% of a class library. After a gift of 35 science books, mysteries make up only 24%. How many mysteries are there?
    steps:
      - text: Look for an amount that belongs to both percents. What stays the same?
        checkpoint:
          options:
            - {text: The number of books in 1%, feedback: 'The library grew, so 1% of it grew too. That is why you cannot subtract 24% from 30%.'}
            - {text: The number of mysteries, correct: true, feedback: No mysteries were added. Only the whole grew.}
      - text: 'Write both percents so that the mysteries get the same number of parts: $30\% = \frac{6}{20}$ and $24\% = \frac{6}{25}$.'
        figure:
          type: barModel
          altText: The mysteries are 6 of 20 parts before the gift, and 6 of 25 parts after it.
          bars:
            - {name: Before, parts: 20, shaded: 6, fill: shade, braces: [{text: mysteries, to: 6, above: true}]}
            - {name: After, parts: 25, shaded: 6, fill: shade}
      - text: The library grew from 20 parts to 25. Those 5 parts are the gift, so one part is $35 \div 5 = 7$ books.
        figure:
          type: barModel
          altText: The 5 new parts are the 35 science books.
          bars:
            - {name: Before, parts: 20, shaded: 6, fill: shade, braces: [{text: mysteries, to: 6, above: true}]}
            - {name: After, parts: [{count: 20}, {count: 5, fill: orange}], shaded: 6, fill: shade, braces: [{text: 35, from: 20}]}
      - text: There are $6 \times 7 = 42$ mysteries.
