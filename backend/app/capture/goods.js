/** Things that students buy, each with its category. */
import { labelled } from './word-lists.js';

const SINGULARS = labelled({
  food: `acai, appetizer, bagel, banh, bbq, bento, bowl, breakfast, brownie, brunch, burger, burrito,
    cake, candy, cheeseburger, chip, churro, combo, cone, cookie, crepe, croissant, crunchwrap,
    cupcake, curry, dessert, dining, dinner, donut, doughnut, dumpling, enchilada, entree, falafel,
    food, footlong, fries, froyo, gelato, guac, guacamole, gum, gyro, hamburger, hotdog, kebab, lunch,
    meal, muffin, nacho, noodle, nugget, omelet, pancake, panini, pastry, pho, pie, pizza, plate,
    poke, pretzel, quesadilla, ramen, roll, salad, sandwich, scone, scoop, shawarma, slice, snack,
    soup, steak, sub, sundae, sushi, taco, takeout, tamale, tender, teriyaki, thai, toast, vending,
    waffle, wing, wrap`,
  drink: `americano, beer, boba, brew, cappuccino, celsius, chai, cider, cocktail, coffee, coke,
    cortado, drink, espresso, frappuccino, gatorade, horchata, juice, kombucha, latte, lemonade,
    macchiato, margarita, matcha, milkshake, mocha, pepsi, refresher, seltzer, shake, slurpee,
    smoothie, soda, soju, sprite, tea, water, wine, yerba`,
  groceries: `almond, apple, avocado, bacon, banana, bean, beef, berry, blueberry, bread, broccoli,
    butter, carrot, cereal, cheese, chicken, egg, flour, fruit, garlic, granola, grape, grocery, ham,
    hummus, kimchi, lemon, lettuce, mango, meat, milk, oat, oatmeal, onion, orange, pasta, peach,
    peanut, pork, potato, produce, rice, salmon, salsa, sauce, spinach, strawberry, sugar, tofu,
    tomato, tortilla, tuna, turkey, vegetable, veggie, yogurt`,
  transportation: `airfare, bike, bus, cab, diesel, fare, ferry, flight, fuel, gas, gasoline, parking,
    plane, ride, scooter, shuttle, taxi, tire, toll, train, unleaded`,
  entertainment: `admission, album, bowling, concert, festival, game, golf, karaoke, movie, popcorn,
    show, ticket, vinyl`,
  shopping: `airpods, backpack, battery, beanie, blanket, boot, cable, candle, charger, clothes,
    decor, detergent, dress, earbud, earring, flower, gift, hanger, hat, headphone, hoodie, ipad,
    jacket, jeans, keyboard, lamp, laptop, legging, lipstick, makeup, mascara, monitor, mouse, mug,
    pants, pillow, plant, poster, sandal, shirt, shoe, shorts, sneaker, sock, sponge, sticker,
    sweater, sweatshirt, towel, umbrella`,
  housing: 'deposit, electric, electricity, internet, laundry, rent, utility, wifi',
  education: `binder, book, calculator, clicker, eraser, flashcard, folder, goggles, highlighter, lab,
    marker, notebook, pen, pencil, planner, printing, scantron, stapler, textbook, transcript,
    tuition, tutoring, workbook`,
  health: `advil, allergy, bandage, conditioner, contacts, copay, cough, dayquil, deodorant, floss,
    flu, ibuprofen, lotion, medicine, meds, melatonin, nyquil, prescription, razor, shampoo, soap,
    sunscreen, tampon, therapy, tissue, toothbrush, toothpaste, tylenol, vitamin, yoga`,
  other: 'donation, dues, haircut, manicure, postage, stamp',
});

const pluralsOf = (word) => [`${word}s`, word.replace(/(o|ch|sh|s)$/, '$1es').replace(/y$/, 'ies')];

/** A Map from each word, singular or plural, to its category. */
export const GOODS = new Map(
  SINGULARS.flatMap(([word, category]) =>
    [word, ...pluralsOf(word)].map((form) => [form, category]),
  ),
);
