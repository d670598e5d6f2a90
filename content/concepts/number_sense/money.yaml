body: |
  Count what coins are **worth**, not how many there are. Each of these rows is worth 30 cents, yet one has two coins and another has six.

  ### Paying and change

  Work in cents. A penny is 1¢, a nickel 5¢, a dime 10¢, a quarter 25¢ and a dollar 100¢.

  **The price plus the change is what you hand over.** So count up from the price. A 98¢ pen leaves 2¢ from a dollar, and three pens leave 6¢ from three dollars.

  ### Why big coins go first

  A big coin does the job of several small ones. With plenty of quarters, dimes, nickels and pennies, you get the **fewest coins** by always taking the biggest value that fits: $41 = 25 + 10 + 5 + 1$.

  If a kind is missing, that can fail. List the ways in order, from the most big coins down to none.

  ### Look only at what differs

  To compare two purses, cross out the coins that match. To make them equal, hand over half of the difference.

  When a nickel is replaced by a quarter, the total grows by $25 - 5 = 20$ cents. So a gain of 60¢ means three such swaps.

  ### The best buy

  Compare prices for the **same amount**, or work out what each deal **saves**. Then compare the total costs, because a mix of deals may win.

  Buying extra can even be cheaper. Five single pens at 30¢ each cost more than a 140¢ pack of six.
figure:
  type: scene
  altText: A quarter and a nickel, three dimes, and six nickels each equal 30 cents.
  rows:
    - [shade coin 25¢, gray coin 5¢, =, 30¢]
    - [3 coin 10¢, =, 30¢]
    - [6 gray coin 5¢, =, 30¢]
widget:
  type: coins
  values: [25, 10, 1]
  challenge:
    prompt: The nickels have run out. Make 55¢ with the fewest coins.
    success: One quarter and three dimes is 4 coins. Starting with two quarters takes 7, so check more than one way when a coin is missing.
    total: 55
    fewest: true
recognitionCues:
  - Someone pays, gets change or is a little short.
  - The problem asks for an exact amount or the fewest coins.
  - The same thing is sold singly and in packs.
commonMistakes:
  - Mixing dollars and cents. Write \$3.05 as 305¢ before you calculate.
  - Answering with the value when the question asks for the number of coins.
  - Taking the biggest pack every time without pricing what is still needed.
beginnerBody: |
  Add what the coins are **worth**. Start with the biggest number: 10, 15, 16, 17. These coins make 17 cents.

  More coins may not be more money. One 10 is worth two 5s.

  Pay 20 cents for a 17-cent toy, and you get **change**. Count up from 17 to 20. You get 3 cents back.
beginnerFigure:
  type: scene
  altText: Coins of 10, 5, 1 and 1 cents, counted as 10, 15, 16, 17.
  rows:
    - - {shape: coin, text: 10¢, caption: 10}
      - {shape: coin, fill: gray, text: 5¢, caption: 15}
      - {shape: coin, fill: orange, text: 1¢, caption: 16}
      - {shape: coin, fill: orange, text: 1¢, caption: 17}
beginnerWidget:
  type: coins
  values: [10, 5, 1]
  challenge:
    prompt: Make 26¢. Use as few coins as you can.
    success: Big coins do most of the work. You need just 4 coins.
    total: 26
    fewest: true
beginnerRecognitionCues:
  - You see coins or price tags.
  - Someone pays and gets money back.
beginnerCommonMistakes:
  - Do not just count the coins. Add their numbers.
  - The change is not the price. It is what you get back.
examples:
  - gradeBand: 1-2
    stem: Ola has these coins. She buys a kite for 14 cents. She pays with both 10-cent coins and gets change. How many cents does she have now?
    figure:
      type: scene
      altText: A kite costs 14 cents. Ola has coins of 10, 10, 5, 1 and 1 cents.
      rows:
        - [kite, tag 14¢]
        - [2 coin 10¢, gray coin 5¢, 2 orange coin 1¢]
    steps:
      - text: Ola pays $10 + 10 = 20$ cents. That is too much, so she gets some back.
      - text: Count up from 14 to 20. How much is her change?
        checkpoint:
          options:
            - {text: 4 cents, feedback: 14 and 4 make only 18. Keep going to 20.}
            - {text: 6 cents, correct: true, feedback: 'The price and the change make $14 + 6 = 20$.'}
            - {text: 7 cents, feedback: Do not count 14 itself. Start with 15.}
      - text: She also kept three coins. They make $5 + 1 + 1 = 7$ cents.
        figure:
          type: scene
          altText: Ola kept 5, 1 and 1 cents. Her change is 5 and 1 cents.
          rows:
            - - {group: [gray coin 5¢, 2 orange coin 1¢], in: box, columns: 3, caption: Kept}
              - {group: [gray coin 5¢, orange coin 1¢], in: box, columns: 2, caption: Change}
      - text: Now Ola has $7 + 6 = 13$ cents.
  - gradeBand: 1-2
    stem: Dev pays 21 cents with **five** coins. Each coin is 1 cent, 5 cents or 10 cents. How many 5-cent coins does he use?
    steps:
      - text: Start with big coins. $10 + 10 + 1 = 21$, but that is only three coins.
        figure:
          type: scene
          altText: Coins of 10, 10 and 1 cents.
          rows: [[2 coin 10¢, orange coin 1¢]]
      - text: Dev needs five coins, but the same money. What should he trade one 10 for?
        checkpoint:
          options:
            - {text: A 5 and a 1, feedback: That is only 6 cents. He would lose money.}
            - {text: Ten 1s, feedback: 'That is 10 cents, but then he has 12 coins. He needs five.'}
            - {text: Two 5s, correct: true, feedback: 'It is the same money, with one more coin.'}
      - text: One trade makes four coins. Trade the other 10 too, and there are five.
        figure:
          type: scene
          altText: Three ways to make 21 cents. They are 10, 10, 1, then 10, 5, 5, 1, then 5, 5, 5, 5, 1.
          rows:
            - [2 coin 10¢, orange coin 1¢]
            - [coin 10¢, 2 gray coin 5¢, orange coin 1¢]
            - [4 gray coin 5¢, orange coin 1¢]
      - text: Dev uses **four** 5-cent coins.
  - gradeBand: 3-5
    stem: Noel is 9¢ short of the price of 5 marbles. He buys 3 instead and has 27¢ left. He brought only pennies, nickels, dimes or quarters. What is the fewest coins he could have brought?
    steps:
      - text: To count his coins we need his money, so find the price of a marble. Look at the two marbles that he did not buy.
        figure:
          type: barModel
          altText: Noel's money covers 3 marbles and 27 cents more. Another 9 cents would reach the price of 5 marbles.
          bars:
            - {name: Price, parts: [{count: 5, size: 18, shape: circle}]}
            - {name: Noel, parts: [{size: 54, text: spent}, {size: 27, text: 27, fill: yellow}, {size: 9, text: 9, dashed: true}]}
      - text: What do those two marbles cost together?
        checkpoint:
          options:
            - {text: 18¢, feedback: 'He needs 9¢ more than he has left, so add the 9.'}
            - {text: 27¢, feedback: Then he could have bought all five.}
            - {text: 36¢, correct: true, feedback: They would take the 27¢ left and the 9¢ missing.}
      - text: One marble costs 18¢, so Noel brought $3 \times 18 + 27 = 81$ cents.
      - text: Take the biggest coins first. Three quarters make 75¢, and a nickel and a penny finish it. The fewest is **5 coins**.
        figure:
          type: scene
          altText: Three quarters, a nickel and a penny.
          rows: [[3 shade coin 25¢, gray coin 5¢, orange coin 1¢]]
  - gradeBand: 3-5
    stem: Hana needs 14 muffins for her team. She may buy any mix of these. What is the least she can pay?
    figure:
      type: table
      altText: One muffin costs 90 cents, a box of 4 costs 2 dollars 90, and a box of 6 costs 4 dollars 20.
      rows: [[Muffins, Price], [Single, $0.90], [Box of 4, $2.90], [Box of 6, $4.20]]
    steps:
      - text: Paying the least means saving the most. Four singles cost 360¢, so the small box saves 70¢. Six singles cost 540¢, so the big box saves 120¢.
        figure:
          type: table
          altText: A single saves nothing, a box of 4 saves 70 cents, and a box of 6 saves 120 cents.
          rows:
            - [Muffins, Price, Saves]
            - [Single, 90¢, {text: 0¢, fill: cream}]
            - [Box of 4, 290¢, {text: 70¢, fill: cream}]
            - [Box of 6, 420¢, {text: 120¢, fill: cream}]
      - text: She can use two big boxes, one or none. Which way to get 14 saves the most?
        checkpoint:
          options:
            - {text: '2 big boxes, 2 singles', feedback: 'That saves 240¢, but the two singles save nothing.'}
            - {text: '1 big box, 2 small boxes', correct: true, feedback: That saves $120 + 70 + 70 = 260$ cents.}
            - {text: '3 small boxes, 2 singles', feedback: That saves only $3 \times 70 = 210$ cents.}
      - text: That bill is $420 + 290 + 290 = 1{,}000$ cents. Spare muffins cannot help here. Even at the big box's 70¢ each, 15 would cost more.
      - text: The least Hana can pay is **\$10**.
  - gradeBand: 6-8
    stem: A parking meter takes only dimes and quarters. Two drivers each pay exactly \$2.15, but one uses 9 more coins than the other. How many dimes do they use in all?
    steps:
      - text: List the ways to pay, starting with the most quarters. Eight quarters leave 15¢, which dimes cannot make. Seven leave 40¢, or 4 dimes.
      - text: What is the smallest trade of quarters for dimes that keeps the total?
        checkpoint:
          options:
            - {text: 2 quarters for 5 dimes, correct: true, feedback: 'Both are 50¢, and the trade adds 3 coins.'}
            - {text: 1 quarter for 2 dimes, feedback: 'That loses 5¢, and the meter takes no nickels.'}
            - {text: 4 quarters for 10 dimes, feedback: 'That is fair, but half of it is fair too.'}
      - text: Trade until too few quarters remain. Only the first and last ways differ by 9 coins.
        figure:
          type: table
          altText: The four ways use 7 quarters and 4 dimes, 5 and 9, 3 and 14, or 1 and 19. They take 11, 14, 17 and 20 coins.
          rows:
            - [Quarters, Dimes, Coins]
            - [7, 4, {text: 11, fill: yellow}]
            - [5, 9, 14]
            - [3, 14, 17]
            - [1, 19, {text: 20, fill: yellow}]
      - text: The drivers use $4 + 19 = 23$ dimes.
