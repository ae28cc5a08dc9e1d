<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="color-scheme" content="dark" />
		<title>Storefront and web admin · Passbell</title>
		<link rel="stylesheet" href="page.css" />
		<link rel="stylesheet" href="controls.css" />
		<script type="module" src="main.js"></script>
	</head>
	<body>
		<header class="row">
			<img src="/favicon.ico" alt="" width="44" height="44" />
			<div class="grow">
				<h1>Storefront and web admin</h1>
				<p class="muted">A stand-in for the ordering platform, on the real server</p>
			</div>
			<a href="/?as=admin" target="tablet">Open the tablet</a>
			<select id="restaurant" aria-label="Restaurant"></select>
		</header>
		<p id="trouble" role="alert" hidden></p>

		<main inert>
			<section aria-label="Storefront">
				<div class="row">
					<h2 class="grow">Storefront</h2>
					<span id="shop-status"></span>
				</div>

				<form id="checkout" class="card">
					<h3>Checkout</h3>
					<div class="pair">
						<label>Name <input name="customerName" placeholder="Anyone" /></label>
						<label
							>Type
							<select name="type"></select
						></label>
						<label>Note <input name="note" /></label>
						<label>Allergy <input name="allergyNote" /></label>
					</div>
					<label
						>For later, in the restaurant’s time <input type="datetime-local" name="later"
					/></label>
					<label class="tick"><input type="checkbox" name="isPaid" checked /> Paid online</label>
					<button class="primary" value="order">Place order</button>
					<div class="pair">
						<button value="draft">Leave as draft</button>
						<button value="rush">Rush of 12</button>
						<button value="awkward">Awkward order</button>
						<button value="booking">Book a table</button>
					</div>
					<p id="checkout-outcome" role="status"></p>
				</form>

				<section class="card" aria-label="Your last order">
					<h3>Your last order</h3>
					<ul id="last-order">
						<li class="muted">Place an order to follow it here.</li>
					</ul>
				</section>

				<section class="card" aria-label="Sold out">
					<h3>Sold out</h3>
					<ul id="sold-out"></ul>
					<p id="sold-out-outcome" role="status"></p>
				</section>

				<section class="card" aria-label="Awaiting payment">
					<h3>Awaiting payment</h3>
					<ul id="drafts"></ul>
					<p id="drafts-outcome" role="status"></p>
				</section>

				<section class="card" aria-label="Your last booking">
					<h3>Your last booking</h3>
					<ul id="last-booking">
						<li class="muted">Book a table to follow it here.</li>
					</ul>
					<p id="booking-outcome" role="status"></p>
				</section>
			</section>

			<section id="web-admin" aria-label="Web admin">
				<h2>Web admin</h2>
				<section class="card" aria-label="Orders">
					<h3>Orders</h3>
					<ul id="orders"></ul>
					<p id="orders-outcome" role="status"></p>
				</section>
			</section>

			<section id="printers" aria-label="Printers">
				<h2>Printers</h2>
				<iframe title="Virtual printers" src="/printers/"></iframe>
			</section>
		</main>
	</body>
</html>
