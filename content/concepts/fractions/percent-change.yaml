body: |
  A **percent change** compares a change with the amount just **before** it. From \$40 to \$50 is a rise of $\frac{10}{40} = 25\%$. From \$50 back to \$40 is a drop of only $\frac{10}{50} = 20\%$, because the same \$10 is now part of a bigger whole.

  ### Why a change is a multiplier

  After a 30% raise, you have the original 100% and 30% more. That is 130%, so the **multiplier** is 1.3. After 30% off, 70% is left, so multiply by 0.7. A 200% increase multiplies by 3.

  If only part of a total changes, multiply only that part. Starting from a total of 100 keeps the numbers easy.

  ### Chain them, or undo them

  Each change acts on the result of the one before, so the multipliers multiply. Up 10% and then down 10% gives $1.1 \times 0.9 = 0.99$, a 1% loss. Two changes cancel only if this product is 1.

  The order of percent changes does not matter. With a fixed amount, it does. From \$20, half off and then \$4 off leaves \$6, but the other order leaves \$8.

  To go backward, **divide**. A coat that costs \$42 after 30% off began at $42 \div 0.7 = 60$ dollars.

  ### Mixtures

  A **concentration** tells what percent of a mix is one ingredient. Follow the ingredient that does not change. In 200 grams of 6% salt water there are 12 grams of salt. Add water until it is 4% salt, and the mix must weigh $12 \div 0.04 = 300$ grams.

  To blend two mixes, add their salt and add their weights, then divide.
figure:
  type: barModel
  altText: Adding one 10-dollar part to four parts is a rise of 25 percent. Removing one of five parts is a drop of 20 percent.
  bars:
    - name: Rise
      parts: [{text: $10, count: 4, fill: shade}, {text: $10, fill: yellow}]
      braces: [{text: 100%, to: 4, above: true}, {text: '+25%', from: 4, above: true}]
    - name: Drop
      parts: [{text: $10, count: 4, fill: shade}, {text: $10, dashed: true}]
      braces: [{text: 100%, above: true}, {text: −20%, from: 4}]
widget:
  type: percentChange
  start: 80
  changes: [-50, 50]
  percentStep: 10
  maxChange: 100
  adjustable: [secondChange]
  challenge:
    prompt: A price of 80 is cut by 50%. Find the raise that brings it back to 80.
    success: The raise acts on only 40, so it has to be 100%. The multipliers undo each other, since $0.5 \times 2 = 1$.
    end: 80
recognitionCues:
  - Something rises, falls or goes on sale by a percent, often more than once.
  - You know the amount after a change and need the amount before it.
  - A mixture is watered down, dried out or blended.
commonMistakes:
  - Adding repeated changes. Two 20% discounts take off 36%, not 40%.
  - Dividing the change by the new amount instead of the old one.
  - Undoing a 30% discount by adding 30% of the sale price.
  - Forgetting that adding an ingredient also makes the whole mix bigger.
examples:
  - gradeBand: 6-8
    stem: A shop raises the price of a skateboard by 20% in May, then cuts the new price by 35% in October. The board now costs \$33 less than it did before May. What does it cost now?
    steps:
      - text: The cut acts on the raised price, so combine the changes as multipliers. Which product describes them?
        checkpoint:
          options:
            - {text: $0.2 \times 0.35$, feedback: Those are only the changes. A multiplier gives the whole new price.}
            - {text: $1.2 \times 0.35$, feedback: 'That is the amount cut off. After 35% off, 65% remains.'}
            - {text: $1.2 \times 0.65$, correct: true, feedback: 'The price becomes 120%, and then 65% of that.'}
      - text: Since $1.2 \times 0.65 = 0.78$, the board costs 78% of its first price. The missing 22% is the \$33.
        figure:
          type: barModel
          altText: The price goes from 100 percent to 120 percent to 78 percent. The missing 22 percent is 33 dollars.
          bars:
            - {name: First, parts: [{size: 100, text: 100%}]}
            - {name: May, parts: [{size: 120, text: 120%}]}
            - {name: Now, parts: [{size: 78, text: 78%}, {size: 22, text: 22%, dashed: true}], braces: [{text: $33, from: 1}]}
      - text: Divide to go backward. The first price was $33 \div 0.22 = 150$ dollars.
      - text: The skateboard now costs $150 - 33 = 117$ dollars.
  - gradeBand: 6-8
    stem: A potter's 12 kilograms of wet clay are 25% water. To pour it into molds, she needs a mix that is 40% water. How many kilograms of water must she add?
    steps:
      - text: The water and the total both change, so follow the dry clay. It is 75% of the mix, or $0.75 \times 12 = 9$ kilograms.
        figure:
          type: barModel
          altText: Before, there are 9 kilograms of dry clay and 3 of water. After, there are the same 9 kilograms of dry clay and more water.
          bars:
            - name: Before
              parts: [{size: 9, text: 9 kg, fill: shade}, {size: 3, text: 3 kg, fill: blue}]
              braces: [{text: dry clay, to: 1, above: true}, {text: water, from: 1, above: true}]
            - {name: After, parts: [{size: 9, text: 9 kg, fill: shade}, {size: 6, text: '?', fill: blue}]}
      - text: What percent of the **new** mix are those 9 kilograms?
        checkpoint:
          options:
            - {text: 40%, feedback: That is the water. The dry clay is the rest.}
            - {text: 60%, correct: true, feedback: 'It is all but the water: $100 - 40 = 60$.'}
            - {text: 75%, feedback: 'The dry clay keeps its weight, but its share falls as the mix grows.'}
      - text: So the new mix weighs $9 \div 0.6 = 15$ kilograms.
        figure:
          type: barModel
          altText: In the new mix, 9 kilograms of dry clay are 60 percent and 6 kilograms of water are 40 percent.
          bars:
            - name: Before
              parts: [{size: 9, text: 9 kg, fill: shade}, {size: 3, text: 3 kg, fill: blue}]
              braces: [{text: dry clay, to: 1, above: true}, {text: water, from: 1, above: true}]
            - name: After
              parts: [{size: 9, text: 9 kg, fill: shade}, {size: 6, text: 6 kg, fill: blue}]
              braces: [{text: 60%, to: 1}, {text: 40%, from: 1}]
      - text: She must add $15 - 12 = 3$ kilograms of water.
  - gradeBand: 6-8
    stem: Theo's movie night is a ticket and snacks. The ticket's price rises by 30%, which makes the whole night cost 18% more. By what percent must he cut his snack spending to get back to the old total?
    steps:
      - text: No prices are given, so call the old total 100. It rises by 18, and all of that comes from the ticket.
        figure:
          type: barModel
          altText: The ticket and snacks make 100. The ticket's rise adds 18.
          bars:
            - parts: [{size: 18, text: '+18', fill: orange}, {size: 60, text: ticket}, {size: 40, text: snacks, fill: yellow}]
              braces: [{text: 100, from: 1, above: true}]
      - text: What was the old price of the ticket?
        checkpoint:
          options:
            - {text: '60', correct: true, feedback: '18 is 30% of it, and $18 \div 0.3 = 60$.'}
            - {text: '70', feedback: 'That takes 30 from the total. The 30% is a percent of the ticket, and it equals 18.'}
            - {text: '78', feedback: That is the price after the rise.}
      - text: So the snacks cost $100 - 60 = 40$. They must lose the same 18 that the ticket gained.
        figure:
          type: barModel
          altText: The ticket grows from 60 to 78, so the snacks shrink from 40 to 22 to keep a total of 100.
          bars:
            - parts: [{size: 18, text: '+18', fill: orange}, {size: 60, text: 60}, {size: 40, text: 40, fill: yellow}]
              braces: [{text: 100, from: 1, above: true}]
            - parts: [{size: 78, text: 78, fill: shade}, {size: 22, text: 22, fill: yellow}, {size: 18, text: −18, dashed: true}]
              braces: [{text: 100, to: 2}]
      - text: Theo must cut his snack spending by $\frac{18}{40} = 45\%$.
  - gradeBand: 6-8
    stem: A baker melts 300 grams of chocolate that is 30% cocoa. She stirs in 40-gram dark bars that are 80% cocoa until the blend is 50% cocoa. How many bars does she use?
    steps:
      - text: Here every ingredient grows, so measure each chocolate against the target. The pot has $0.3 \times 300 = 90$ grams of cocoa. To be 50% cocoa it would need 150, so it is 60 grams short.
      - text: A dark bar has $0.8 \times 40 = 32$ grams of cocoa. How much of the shortage does one bar make up?
        checkpoint:
          options:
            - {text: 32 grams, feedback: 'The bar also makes the blend heavier. It needs 20 grams of cocoa to cover its own weight.'}
            - {text: 12 grams, correct: true, feedback: 'Half of its own weight is 20 grams, so it has $32 - 20 = 12$ to spare.'}
      - text: She uses $60 \div 12 = 5$ bars. The blend then has 250 grams of cocoa in 500 grams, exactly 50%.
        figure:
          type: table
          header: both
          altText: The pot has 90 grams of cocoa in 300. Five bars have 160 in 200. The blend has 250 in 500.
          rows:
            - ['', Cocoa, Weight]
            - [Pot, 90 g, 300 g]
            - [5 bars, 160 g, 200 g]
            - [Blend, {text: 250 g, fill: yellow}, {text: 500 g, fill: yellow}]
