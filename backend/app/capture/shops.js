/** Chains that students in California use, and the words that name a kind of shop. */
import { labelled } from './word-lists.js';

/** `[name, category]` for each chain, with the short forms that people say. */
export const CHAINS = labelled({
  food: `Applebee's, Arby's, Auntie Anne's, Baskin-Robbins, Ben & Jerry's, Blaze, Blaze Pizza,
    Buffalo Wild Wings, Burger King, Cane's, Carl's Jr., Cava, Cheesecake Factory, Chick-fil-A,
    Chili's, Chipotle, Cold Stone, Crumbl, Dairy Queen, Dave's Hot Chicken, Del Taco, Denny's,
    Din Tai Fung, Domino's, DoorDash, El Pollo Loco, Five Guys, Grubhub, Habit Burger, IHOP, Ike's,
    In-N-Out, Insomnia Cookies, Jack in the Box, Jersey Mike's, Jimmy John's, Jollibee, KFC,
    Krispy Kreme, Little Caesars, McDonald's, Mendocino Farms, MOD Pizza, Noah's, Olive Garden,
    Panda, Panda Express, Panera, Panera Bread, Papa John's, Pizza Hut, Popeyes, Postmates, Qdoba,
    Raising Cane's, Round Table, Rubio's, Salt & Straw, Shake Shack, Sonic, Subway, Sweetgreen,
    Taco Bell, TGI Fridays, Uber Eats, Wendy's, Wingstop, Yogurtland, 85 Degrees, 85C, 85C Bakery`,
  drink: `BevMo, Blue Bottle, Boba Guys, Coffee Bean, Ding Tea, Dunkin, Dunkin Donuts, Dutch Bros,
    Gong Cha, Happy Lemon, Jamba, Jamba Juice, Kung Fu Tea, Peet's, Philz, Sharetea, Starbucks,
    Tea Time, Tpumps, 7 Leaves`,
  groceries: `Albertsons, Aldi, Amazon Fresh, Berkeley Bowl, Costco, Food 4 Less, FoodMaxx,
    Grocery Outlet, H Mart, Instacart, Kroger, Mitsuwa, Raley's, Ralphs, Safeway, Sam's Club,
    Save Mart, Smart & Final, Sprouts, Stater Bros, TJ's, Trader Joe's, Vons, Whole Foods, WinCo,
    99 Ranch`,
  transportation: `AC Transit, Alaska Airlines, Amtrak, Arco, AutoZone, BART, Bird, Caltrain,
    Chevron, Clipper, Delta, Exxon, FlixBus, Greyhound, JetBlue, Jiffy Lube, Lime, Lyft, Metro,
    Metrolink, Mobil, Muni, ParkMobile, Shell, Southwest, Uber, Unitrans, Valero, Waymo, Zipcar, 76`,
  entertainment: `AMC, Apple Music, Cinemark, Crunchyroll, Dave & Buster's, Disney Plus, Disneyland,
    Eventbrite, Fandango, GameStop, HBO, HBO Max, Hulu, Netflix, Nintendo, PlayStation, Regal,
    Round 1, Six Flags, Spotify, Steam, StubHub, Ticketmaster, Topgolf, Twitch, Xbox, YouTube,
    YouTube Premium`,
  shopping: `Adidas, Amazon, Amazon Prime, ampm, Apple Store, Bath & Body Works, Best Buy, Big 5,
    Circle K, Daiso, Dollar Store, Facebook Marketplace, Petco, PetSmart,
    Depop, Dollar General, Dollar Tree, eBay, Etsy, Five Below, Foot Locker, Forever 21, Goodwill,
    H&M, Home Depot, IKEA, Kohl's, Lowe's, Lululemon, Macy's, Marshalls, Michaels, Nike, Nordstrom,
    Old Navy, REI, Ross, Sephora, Shein, Target, Temu, TJ Maxx, Ulta, Uniqlo, Urban Outfitters,
    Walmart, Zara, 7-Eleven, 99 Cent Store, 99 Cents Only, 99 Cents Store`,
  housing: `AT&T, Comcast, Mint Mobile, PG&E, Spectrum, T-Mobile, Verizon, Xfinity`,
  education: `Barnes & Noble, Blick, Cengage, Chegg, Coursera, McGraw Hill, Office Depot, Pearson,
    Quizlet, Staples`,
  health: `CVS, GNC, Kaiser, LA Fitness, Planet Fitness, Rite Aid, Walgreens, 24 Hour Fitness`,
  other: `Airbnb, FedEx, Great Clips, Motel 6, Super 8, Supercuts, UPS, USPS`,
});

/** A Map from each word that ends a shop's name ("Campus Café", "the food truck") to its category. */
export const VENUES = new Map(
  labelled({
    food: `bakery, bistro, buffet, cafeteria, cantina, cart, commons, creamery, deli, diner, eatery,
      grill, kitchen, pizzeria, restaurant, ristorante, stand, steakhouse, taqueria, trattoria, truck`,
    drink: 'bar, brewery, cafe, coffeehouse, liquor, lounge, pub, roasters, tavern, teahouse',
    groceries: 'coop, foods, grocery, market, mart, supermarket',
    transportation: 'airlines, garage, station, transit',
    entertainment: 'alley, aquarium, arcade, cinema, cinemas, museum, theater, theatre, zoo',
    shopping: 'boutique, hardware, mall, outlet, shop, store',
    housing: 'apartments, housing, landlord, laundromat, properties',
    education: 'books, bookstore, library',
    health: 'clinic, dental, dentist, drugstore, fitness, gym, pharmacy',
    other: 'barber, barbershop, hotel, inn, motel, salon',
  }),
);
