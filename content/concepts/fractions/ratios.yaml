body: |
  The **ratio** $2:3$ means 2 of one thing for every 3 of another. Draw it as 2 parts and 3 parts, all the same size. If there are 20 plums and pears in all, the 5 parts hold 4 each: 8 plums and 12 pears.

  ### Find one part

  Match the number that you know to its parts. In $2:3$, the **total** is 5 parts and the **difference** is 1 part. Divide to get one part, then multiply to get anything else. If no amount is given, pick an easy size for a part.

  ### Why a ratio can be scaled

  Pack the fruit in bags of 2 plums and 3 pears. Any number of bags has the same mix, so $2:3 = 4:6 = 8:12$. Whatever is true of one bag repeats in every bag. That is also why the total must be a multiple of 5.

  ### Link two ratios

  Plums to pears is $2:3$, and pears to figs is $2:5$. Pears are 3 parts in one and 2 in the other, so those parts differ in size. Scale until the pears match: $4:6$ and $6:15$. Now all three fit in one ratio, $4:6:15$.

  ### Before and after

  When a ratio changes, find what **stays the same**, and scale both ratios to match it.

  - If only one amount changes, match the other.
  - If some move from one side to the other, match the totals.
  - If both gain or lose equally, match the differences.
figure:
  type: barModel
  altText: Plums are 2 parts of 4, and pears are 3 parts of 4. Together they make 20.
  bars:
    - {name: Plums, parts: [{text: 4, count: 2}]}
    - {name: Pears, parts: [{text: 4, count: 3}]}
  total: 20
widget:
  type: ratioBar
  bars: [{label: Goats, units: 3}, {label: Sheep, units: 7}]
  show: [difference, ratio]
  challenge:
    prompt: A farm has 3 goats for every 7 sheep. Make it have 24 more sheep than goats.
    success: The sheep have 4 extra parts, so each part is $24 \div 4 = 6$. The herds grew, but the ratio stayed $3:7$.
    difference: 24
recognitionCues:
  - You see "for every," or numbers with a colon, like $3:5$.
  - Two ratios mention the same thing.
  - A ratio changes after something is added, removed or moved.
commonMistakes:
  - Reading $2:3$ as $\frac{2}{3}$ of the total. The first share is $\frac{2}{5}$.
  - Comparing parts of two ratios before making them the same size.
  - Swapping the order. The first number goes with the first thing named.
examples:
  - gradeBand: 3-5
    stem: A café has 2 big tables for every 3 small tables. A big table has 6 chairs, and a small table has 2. There are 72 chairs in all. How many tables are there?
    steps:
      - text: The ratio counts tables, but the 72 counts chairs. To connect them, study one group of 2 big tables and 3 small ones.
        figure:
          type: barModel
          altText: One group has two tables with 6 chairs each and three tables with 2 chairs each.
          bars:
            - parts: &tableGroup [{size: 2, text: 6, count: 2, fill: shade}, {text: 2, count: 3, fill: yellow}]
              braces: [{text: 2 big, to: 2, above: true}, {text: 3 small, from: 2, above: true}]
      - text: How many chairs are in one group?
        checkpoint:
          options:
            - {text: '5', feedback: That is the number of tables. Count their chairs.}
            - {text: '8', feedback: That is just one table of each size.}
            - {text: '18', correct: true, feedback: '$2 \times 6 + 3 \times 2 = 18$.'}
      - text: Every group is the same, so the café has $72 \div 18 = 4$ groups.
        figure:
          type: barModel
          altText: Four identical groups of five tables have 72 chairs in all.
          bars: [{parts: *tableGroup}, {parts: *tableGroup}, {parts: *tableGroup}, {parts: *tableGroup}]
          total: 72
      - text: Each group has 5 tables, which makes $4 \times 5 = 20$ tables.
  - gradeBand: 3-5
    stem: A tide pool has 2 crabs for every 3 snails, and 4 snails for every 5 fish. There are 14 more fish than crabs. How many snails are there?
    steps:
      - text: Snails are in both ratios, once as 3 parts and once as 4. How many parts should they get so that both ratios can be scaled to match?
        checkpoint:
          options:
            - {text: '7', feedback: 'Ratios scale by multiplying, and 7 is not a multiple of 3 or 4.'}
            - {text: '12', correct: true, feedback: It is a multiple of both 3 and 4.}
      - text: Crabs to snails is $2:3 = 8:12$. Snails to fish is $4:5 = 12:15$. Now all the parts are the same size.
        figure:
          type: barModel
          altText: Crabs are 8 parts, snails are 12 parts and fish are 15 parts.
          bars:
            - {name: Crabs, parts: 8}
            - {name: Snails, parts: 12}
            - {name: Fish, parts: 15}
      - text: Fish have $15 - 8 = 7$ more parts than crabs. Those are the 14 extra fish, so one part is $14 \div 7 = 2$.
        figure:
          type: barModel
          altText: The 7 parts by which the fish exceed the crabs make 14.
          bars:
            - {name: Crabs, parts: 8}
            - {name: Snails, parts: 12}
            - {name: Fish, parts: [{count: 8}, {count: 7, fill: orange}], braces: [{text: 14 more, from: 8}]}
      - text: There are $12 \times 2 = 24$ snails.
  - gradeBand: 6-8
    stem: On a tour boat, the numbers of people on the upper and lower decks are in the ratio $1:2$. A whale appears, 24 people rush upstairs, and the ratio becomes $3:2$. How many people are on the boat?
    steps:
      - text: To compare the two ratios, you need an amount that is the same in both. Which one is it?
        checkpoint:
          options:
            - {text: The total, correct: true, feedback: 'People changed decks, but nobody left the boat.'}
            - {text: The lower deck, feedback: 'It shows a 2 both times, but it lost 24 people. Those parts differ in size.'}
      - text: The same total is 3 parts before and 5 parts after, so cut it into 15. Then $1:2 = 5:10$ and $3:2 = 9:6$.
        figure:
          type: barModel
          altText: Two bars of 15 parts. The upper deck has 5 parts before and 9 parts after.
          bars:
            - name: Before
              parts: [{count: 5, fill: shade}, {count: 10, fill: white}]
              braces: [{text: upper, to: 5, above: true}, {text: lower, from: 5, above: true}]
            - {name: After, parts: [{count: 9, fill: shade}, {count: 6, fill: white}]}
      - text: The upper deck gained $9 - 5 = 4$ parts. Those are the 24 people, so one part is $24 \div 4 = 6$.
        figure:
          type: barModel
          altText: The 4 parts that moved to the upper deck are 24 people.
          bars:
            - name: Before
              parts: [{count: 5, fill: shade}, {count: 10, fill: white}]
              braces: [{text: upper, to: 5, above: true}, {text: lower, from: 5, above: true}]
            - name: After
              parts: [{count: 5, fill: shade}, {count: 4, fill: orange}, {count: 6, fill: white}]
              braces: [{text: 24, from: 5, to: 9}]
      - text: The boat carries $15 \times 6 = 90$ people.
  - gradeBand: 6-8
    stem: Asha and Ben have arcade tokens in the ratio $5:3$. Each spends 28 tokens, and the ratio becomes $4:1$. How many tokens did Asha have at first?
    steps:
      - text: They spend the same amount, so Asha's lead does not change. That lead is $5 - 3 = 2$ parts before and $4 - 1 = 3$ parts after.
      - text: Which way of scaling the two ratios makes the leads match?
        checkpoint:
          options:
            - {text: '$5:3$ and $12:3$', feedback: 'That matches Ben''s tokens, but he spent some.'}
            - {text: '$15:9$ and $8:2$', correct: true, feedback: Asha leads by 6 parts in both.}
            - {text: '$25:15$ and $32:8$', feedback: 'That matches the totals, but the total went down.'}
      - text: Asha drops from 15 parts to 8, and Ben from 9 to 2. Each spent 7 parts, so one part is $28 \div 7 = 4$ tokens.
        figure:
          type: barModel
          altText: Asha has 15 parts and Ben has 9. Each spends 7 parts, or 28 tokens. Asha's lead stays 6 parts.
          bars:
            - name: Asha
              parts: [{count: 7, fill: white}, {count: 8}]
              braces: [{text: lead, from: 9, above: true}]
            - name: Ben
              parts: [{count: 7, fill: white}, {count: 2}]
              braces: [{text: 28 spent, to: 7}]
      - text: Asha started with $15 \times 4 = 60$ tokens.
