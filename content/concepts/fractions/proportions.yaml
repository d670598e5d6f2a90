body: |
  If 6 lemons make 10 cups of lemonade, how much do 9 lemons make? **Scale down**, then **scale up**: 3 lemons make 5 cups, so 9 lemons make 15. Amounts that multiply and divide together like this are **proportional**.

  ### Why it works

  Every 3 lemons do the same job, so you are only counting equal batches. That holds for differences too: 3 **more** lemons always make 5 **more** cups. It also holds for trades: if a jug fills 10 cups or 4 mugs, then 5 cups match 2 mugs.

  Scale all the way down to 1, and you have a **unit rate**. If 5 cups cost \$10, that is \$2 per cup. Rates can be chained: 10 cups per jug at \$2 per cup is \$20 per jug.

  ### Maps, models and shadows

  A map multiplies every length by the same **scale factor**. So does an enlarged photo. At one moment on level ground, the sun scales every height to its shadow in the same way. One known pair of lengths gives you all the others. A scale of $1:500$ means that 1 cm stands for 500 cm, or 5 meters.

  Areas use the factor twice. Each square centimeter of that map stands for $5 \times 5 = 25$ square meters.

  ### When more means less

  Hay that feeds 4 ponies for 6 days feeds 8 ponies for only 3 days. It is 24 daily meals either way. In an **inverse proportion**, the **product** stays fixed, so the ratio flips: ponies go $1:2$ while days go $2:1$.
figure:
  type: scene
  altText: Three equal batches. Each has 3 lemons and makes 5 cups.
  rows:
    - [{group: [3 lemon], in: box, columns: 2, count: 3, caption: 5 cups}]
widget:
  type: ratioBar
  bars: [{label: Mango, units: 2}, {label: Yogurt, units: 3}, {label: Ice, units: 4}]
  show: [ratio]
  challenge:
    prompt: A smoothie takes 2 scoops of mango, 3 of yogurt and 4 of ice. Scale it up to use 18 scoops of yogurt.
    success: Every amount was multiplied by 6. The yogurt grew by 15 scoops and the mango by only 10, yet the taste is the same.
    second: 18
recognitionCues:
  - You see "at this rate," "per" or "stands for."
  - A recipe, map, model or photo is made bigger or smaller.
  - A fixed amount is split into more pieces, so each piece shrinks.
commonMistakes:
  - Adding the same number to both amounts instead of multiplying both.
  - Using a map's scale only once for an area.
  - Scaling up when the answer should go down. Ask "more or less?" before you calculate.
examples:
  - gradeBand: 3-5
    stem: A stack of 12 coins is 20 millimeters tall. Jude adds more coins of the same kind, and the stack grows to 55 millimeters. How many coins does he add?
    figure:
      type: barModel
      altText: Twelve coins make 20 millimeters. An unknown number of added coins brings the total to 55 millimeters.
      bars:
        - parts: [{size: 4, text: 12 coins}, {size: 7, text: '?', fill: yellow}]
          braces: [{text: 55 mm, above: true}, {text: 20 mm, to: 1}]
    steps:
      - text: The new coins make $55 - 20 = 35$ millimeters. One coin is not a whole number of millimeters, so look for a batch that fits both 20 and 35. A batch of 5 millimeters does.
      - text: How many coins make 5 millimeters?
        checkpoint:
          options:
            - {text: '3', correct: true, feedback: 'A fourth of the height takes a fourth of the coins: $12 \div 4 = 3$.'}
            - {text: '4', feedback: That is the number of batches in 20 millimeters. Share the 12 coins among them.}
      - text: The extra 35 millimeters are $35 \div 5 = 7$ batches, so Jude adds $7 \times 3 = 21$ coins.
        figure:
          type: barModel
          altText: Four batches of 3 coins make 20 millimeters. Seven more batches make 35 millimeters.
          bars:
            - parts: [{text: 3, count: 4}, {text: 3, count: 7, fill: yellow}]
              braces: [{text: 55 mm, above: true}, {text: 20 mm, to: 4}, {text: 35 mm, from: 4}]
  - gradeBand: 3-5
    stem: A recipe for 12 waffles uses 4 eggs and 6 scoops of flour. Dana has 14 eggs, 15 scoops of flour and plenty of everything else. At most how many waffles can she make?
    steps:
      - text: Full recipes would leave eggs and flour unused, so scale down first. Half of the recipe is a small batch of 6 waffles.
        figure:
          type: table
          altText: The recipe has 4 eggs, 6 scoops and 12 waffles. Half of it has 2 eggs, 3 scoops and 6 waffles.
          header: both
          rows:
            - ['', Eggs, Flour, Waffles]
            - [Recipe, 4, 6, 12]
            - [÷ 2, 2, 3, 6]
      - text: A small batch takes 2 eggs and 3 scoops. How many small batches can Dana make?
        checkpoint:
          options:
            - {text: '2', feedback: That counts full recipes. Each of those is two small batches.}
            - {text: '5', correct: true, feedback: 'The flour runs out first, after $15 \div 3 = 5$ batches.'}
            - {text: '7', feedback: 'She has the eggs for 7, but they would need 21 scoops of flour.'}
      - text: Every ingredient must be scaled by the same number, so the flour decides. Dana can make $5 \times 6 = 30$ waffles.
        figure:
          type: table
          altText: Five small batches use 10 eggs and 15 scoops, and make 30 waffles.
          header: both
          rows:
            - ['', Eggs, Flour, Waffles]
            - [Recipe, 4, 6, 12]
            - [÷ 2, 2, 3, 6]
            - [× 5, 10, 15, {text: 30, fill: yellow}]
  - gradeBand: 6-8
    stem: Mara's steps are 50 centimeters long, and her dad's are 80. Crossing a bridge, she takes 45 more steps than he does. How many meters long is the bridge?
    steps:
      - text: For both walkers, the length of a step times the number of steps is the bridge. A fixed product means an inverse proportion.
      - text: Their step lengths are in the ratio $5:8$. What is the ratio of Mara's number of steps to her dad's?
        checkpoint:
          options:
            - {text: '$5:8$', feedback: 'Her steps are shorter, so she needs more of them.'}
            - {text: '$8:5$', correct: true, feedback: 'The ratio flips, because $8 \times 50 = 5 \times 80$.'}
      - text: So in every 400 centimeters, or 4 meters, Mara takes $8 - 5 = 3$ extra steps.
        figure:
          type: barModel
          altText: Eight steps of 50 centimeters and five steps of 80 centimeters both cover 4 meters.
          bars:
            - {name: Mara, parts: [{size: 5, text: 50, count: 8}]}
            - {name: Dad, parts: [{size: 8, text: 80, count: 5}], braces: [{text: 4 meters}]}
      - text: Her 45 extra steps need $45 \div 3 = 15$ such stretches. The bridge is $15 \times 4 = 60$ meters long.
  - gradeBand: 6-8
    stem: On a park plan with a scale of $1:300$, a lawn covers 20 square centimeters. Every 45 square meters of real lawn needs 2 kilograms of seed. How much seed does the lawn need?
    figure:
      type: grid
      altText: An L-shaped lawn made of 20 centimeter squares.
      cell: 32
      rows: ['####__', '####__', '######', '######']
    steps:
      - text: The seed depends on the real area, so start with the scale. One centimeter stands for 300 centimeters, which is 3 meters.
      - text: How much real lawn does one square of the plan stand for?
        checkpoint:
          options:
            - {text: 3 square meters, feedback: 'That scales only the length. The width grows too.'}
            - {text: 6 square meters, feedback: 'Multiply the two sides instead of adding them.'}
            - {text: 9 square meters, correct: true, feedback: The real square is 3 meters by 3 meters.}
      - text: The real lawn covers $20 \times 9 = 180$ square meters.
        figure:
          type: grid
          altText: Each of the 20 squares stands for 9 square meters.
          cell: 32
          rows: ['nnnn__', 'nnnn__', 'nnnnnn', 'nnnnnn']
          legend: {n: {text: 9, fill: shade}}
      - text: That is $180 \div 45 = 4$ times the area that 2 kilograms cover. The lawn needs $4 \times 2 = 8$ kilograms of seed.
