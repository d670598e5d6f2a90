body: |
  Measuring counts how many times a **unit** fits. The same ribbon is 2 feet long or 24 inches long. The smaller the unit, the bigger the number.

  ### Read the spaces

  A pencil that lies from 3 to 10 on a ruler is $10 - 3 = 7$ units long. On any scale, first work out what one space is worth.

  ### One unit for everything

  Change to the same unit **before** you add, compare or divide.

  - 1 yard is 3 feet, and 1 foot is 12 inches.
  - 1 meter is 100 centimeters, or 1,000 millimeters.
  - 1 kilometer is 1,000 meters.
  - 1 kilogram is 1,000 grams.
  - 1 liter is 1,000 milliliters.

  ### Why you multiply or divide

  Every foot breaks into 12 inches, so 5 feet are $5 \times 12 = 60$ inches. Going back gathers inches into groups of 12, so you divide.

  For a strange unit, find one amount measured both ways. If 4 paces cover 3 meters, 40 paces cover 30. With several units, or a speed, change one unit at a time.

  ### Square and cubic units

  A square meter is 100 centimeters long **and** 100 wide. It holds $100 \times 100 = 10{,}000$ square centimeters.

  A cubic meter is also 100 centimeters tall, so for volume you multiply by 100 a third time.
figure:
  type: barModel
  altText: Two bars of equal length. One is cut into 2 feet and the other into 24 inches, 12 under each foot.
  bars:
    - {parts: [{count: 2, text: 1 foot}], length: 1}
    - {parts: 24, length: 1, fill: yellow, braces: [{text: 12 inches, from: 0, to: 12}, {text: 12 inches, from: 12, to: 24}]}
widget:
  type: ratioBar
  bars: [{label: Rope, units: 2, extra: 8}, {label: Snake, extra: 80}]
  unitValue: 12
  show: [difference]
  adjustable: [firstUnits]
  challenge:
    prompt: The rope is 2 feet 8 inches long, and each box of 12 is a foot. Add feet until it matches the 80-inch snake.
    success: 80 inches is 6 feet 8 inches, because $6 \times 12 + 8 = 80$.
    difference: 0
recognitionCues:
  - The problem mixes units, or asks for a different unit than it gives.
  - You must read a ruler, a jug or a scale.
  - One thing is measured with two different sticks, cups or steps.
commonMistakes:
  - Multiplying when you change to a bigger unit. Fewer big units fit, so the number must shrink.
  - Reading 2 feet 6 inches as 26 inches. It is $24 + 6 = 30$.
  - Reading only the far end of something that does not start at 0.
  - Using 100 instead of 10,000 for the square centimeters in a square meter.
beginnerBody: |
  To **measure**, count steps of the same size.

  The ribbon on this ruler ends at 6. But it starts at 2, not at 0. Count the spaces under it. It is 4 inches long.

  With smaller steps, you need more of them. So use the **same** step to compare two things.
beginnerFigure:
  type: geometry
  altText: A ribbon lies on a ruler from 2 to 6. Its four inches are numbered 1 to 4.
  shapes:
    - {rect: [-0.4, -1.1, 7.8, 1.1], fill: cream, round: 0.1}
    - {rect: [2, 0.15, 1, 0.7], fill: shade, label: 1}
    - {rect: [3, 0.15, 1, 0.7], fill: shade, label: 2}
    - {rect: [4, 0.15, 1, 0.7], fill: shade, label: 3}
    - {rect: [5, 0.15, 1, 0.7], fill: shade, label: 4}
    - {line: [[0, 0], [0, -0.3]]}
    - {line: [[1, 0], [1, -0.3]]}
    - {line: [[2, 0], [2, -0.3]]}
    - {line: [[3, 0], [3, -0.3]]}
    - {line: [[4, 0], [4, -0.3]]}
    - {line: [[5, 0], [5, -0.3]]}
    - {line: [[6, 0], [6, -0.3]]}
    - {line: [[7, 0], [7, -0.3]]}
    - {text: 0, at: [0, -0.68]}
    - {text: 1, at: [1, -0.68]}
    - {text: 2, at: [2, -0.68]}
    - {text: 3, at: [3, -0.68]}
    - {text: 4, at: [4, -0.68]}
    - {text: 5, at: [5, -0.68]}
    - {text: 6, at: [6, -0.68]}
    - {text: 7, at: [7, -0.68]}
beginnerWidget:
  type: numberLine
  min: 0
  max: 10
  a: 3
  b: 4
  show: distance
  adjustable: [b]
  challenge:
    prompt: A worm is 5 steps long. Its tail is at 3. Move the blue dot to its head.
    success: The worm ends at 8, but it is only 5 steps long. It did not start at 0.
    distance: 5
beginnerRecognitionCues:
  - You see a ruler, or cups that fill something.
  - The question asks how long, or which holds more.
beginnerCommonMistakes:
  - Check where it starts. It may not be at 0.
  - Count the spaces, not the marks.
examples:
  - gradeBand: 1-2
    stem: A worm and a leaf lie on a ruler that shows inches. How many inches longer is the worm than the leaf?
    figure:
      type: geometry
      altText: On a ruler, the worm reaches from 1 to 6 and the leaf from 7 to 10.
      shapes:
        - {rect: [-0.5, -1.5, 11.1, 1.5], fill: cream, round: 0.1}
        - {rect: [1, 0.2, 5, 0.5], fill: pink, round: 0.25}
        - {circle: [5.65, 0.5], r: 0.05, fill: black}
        - {ellipse: [8.5, 0.65], rx: 1.5, ry: 0.5, fill: green}
        - {line: [[7, 0.65], [9.4, 0.65]], width: thin}
        - {text: Worm, at: [3.5, 1.7]}
        - {text: Leaf, at: [8.5, 1.7]}
        - {line: [[0, 0], [0, -0.4]]}
        - {line: [[1, 0], [1, -0.4]]}
        - {line: [[2, 0], [2, -0.4]]}
        - {line: [[3, 0], [3, -0.4]]}
        - {line: [[4, 0], [4, -0.4]]}
        - {line: [[5, 0], [5, -0.4]]}
        - {line: [[6, 0], [6, -0.4]]}
        - {line: [[7, 0], [7, -0.4]]}
        - {line: [[8, 0], [8, -0.4]]}
        - {line: [[9, 0], [9, -0.4]]}
        - {line: [[10, 0], [10, -0.4]]}
        - {text: 0, at: [0, -0.92]}
        - {text: 1, at: [1, -0.92]}
        - {text: 2, at: [2, -0.92]}
        - {text: 3, at: [3, -0.92]}
        - {text: 4, at: [4, -0.92]}
        - {text: 5, at: [5, -0.92]}
        - {text: 6, at: [6, -0.92]}
        - {text: 7, at: [7, -0.92]}
        - {text: 8, at: [8, -0.92]}
        - {text: 9, at: [9, -0.92]}
        - {text: 10, at: [10, -0.92]}
    steps:
      - text: They do not start at 0, so count the spaces. The worm goes from 1 to 6. That is 5 inches.
      - text: How long is the leaf?
        checkpoint:
          options:
            - {text: 3 inches, correct: true, feedback: There are 3 spaces from 7 to 10.}
            - {text: 4 inches, feedback: You counted the marks. Count the spaces between them.}
            - {text: 10 inches, feedback: 'It ends at 10, but it starts at 7.'}
      - text: The worm is $5 - 3 = 2$ inches longer.
        figure:
          type: barModel
          altText: The worm is 5 inches long and the leaf is 3. The worm's 2 extra inches are marked.
          bars:
            - {name: Worm, parts: [{count: 3}, {count: 2, fill: yellow}], braces: [{text: 2 more, from: 3, to: 5, above: true}]}
            - {name: Leaf, fill: shade, parts: 3}
  - gradeBand: 1-2
    stem: One straw is as long as 3 blocks. A toy train is 4 straws long. A toy bus is 9 blocks long. Which toy is longer?
    figure:
      type: barModel
      altText: One straw is as long as 3 blocks.
      bars:
        - {parts: [{size: 3, text: straw}]}
        - {parts: [{count: 3, text: block}], fill: yellow}
    steps:
      - text: Straws and blocks are not the same size. So we cannot just compare 4 and 9. Turn the straws into blocks.
      - text: How many blocks long is the train?
        checkpoint:
          options:
            - {text: '4', feedback: That is the number of straws. Each straw is 3 blocks.}
            - {text: '7', feedback: 'Count 3 blocks for every straw, not just once.'}
            - {text: '12', correct: true, feedback: Four straws are $3 + 3 + 3 + 3 = 12$ blocks.}
      - text: 12 blocks is more than 9 blocks. The **train** is longer.
        figure:
          type: barModel
          altText: The train is 4 straws of 3 blocks each. The bus is 9 blocks and is shorter.
          bars:
            - {name: Train, parts: [{count: 4, size: 3, text: 3}]}
            - {name: Bus, parts: 9, fill: yellow}
  - gradeBand: 3-5
    stem: Part of a scale shows the weight of Ines's clay. She uses all of it to make bowls of 300 grams each. How many bowls does she make?
    figure:
      type: numberLine
      altText: A scale has five equal spaces from 2 kilograms to 3 kilograms. The clay is two spaces past 2 kilograms.
      min: 2000
      max: 3000
      step: 200
      labels: [{at: 2000, text: 2 kg}, {at: 3000, text: 3 kg}]
      points: [{at: 2400, text: Clay}]
    steps:
      - text: The scale uses kilograms and the bowls use grams. Change to grams, the smaller unit. The two labels become 2,000 and 3,000.
      - text: How many grams is one space on the scale?
        checkpoint:
          options:
            - {text: '100', feedback: That would take 10 spaces to make a kilogram. Count them.}
            - {text: '200', correct: true, feedback: 'Five spaces share 1,000 grams.'}
            - {text: '250', feedback: 'There are 4 marks between the labels, but they make 5 spaces.'}
      - text: The clay is two spaces past 2,000, so it weighs 2,400 grams.
        figure:
          type: numberLine
          altText: Two jumps of 200 grams lead from 2,000 to 2,400.
          min: 2000
          max: 3000
          step: 200
          labels: [{at: 2000, text: '2,000'}, {at: 2400, text: '2,400'}, {at: 3000, text: '3,000'}]
          points: [2400]
          jumps: [{from: 2000, to: 2200, text: 200}, {from: 2200, to: 2400, text: 200}]
      - text: Ines makes $2{,}400 \div 300 = 8$ bowls.
  - gradeBand: 6-8
    stem: A pipe leaks 2 drops every 3 seconds, and 20 drops make a milliliter. How many days does it take to fill a 72-liter tub?
    steps:
      - text: We have drops and seconds, and we need liters and days. Change one unit at a time. A minute holds 20 stretches of 3 seconds, so the pipe leaks 40 drops a minute.
      - text: How many milliliters a minute is that?
        checkpoint:
          options:
            - {text: '2', correct: true, feedback: 'A milliliter is the bigger unit, so divide: $40 \div 20 = 2$.'}
            - {text: '800', feedback: 'A milliliter is bigger than a drop, so there must be fewer of them.'}
      - text: That is $2 \times 60 = 120$ milliliters an hour. The tub holds 72,000 milliliters, so it fills in $72{,}000 \div 120 = 600$ hours.
      - text: Filling the tub takes $600 \div 24 = 25$ days.
  - gradeBand: 6-8
    stem: A shower drops 4 millimeters of rain on a flat roof of 15 square meters. All of it drains into a barrel. How many 5-liter watering cans will it fill? (A liter is 1,000 cubic centimeters.)
    steps:
      - text: The rain is a very thin box, with volume equal to area times depth. Liters are given in cubic centimeters, so put both measurements in centimeters.
      - text: What is the roof's area in square centimeters?
        checkpoint:
          options:
            - {text: '1,500', feedback: That uses 100 only once. A square meter is 100 centimeters in both directions.}
            - {text: '150,000', correct: true, feedback: 'Each square meter holds $100 \times 100$ square centimeters.'}
            - {text: '15,000,000', feedback: 'That uses 100 three times, which is for volume.'}
      - text: The depth is 0.4 centimeter, so the volume is $150{,}000 \times 0.4 = 60{,}000$ cubic centimeters. That is 60 liters.
      - text: The rain fills $60 \div 5 = 12$ cans.
