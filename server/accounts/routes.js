import { signInSchema } from "@passbell/domain/signIn.js";
import { bearerHash, forAnyone, forSignedIn } from "../http/access.js";
import { endLogin, tenantsOf } from "./logins.js";
import { createSignIn } from "./signIn.js";

export async function accountRoutes(app, { db, clock }) {
	const signIn = createSignIn({ db, clock });

	app.post("/sign-in", forAnyone({ body: signInSchema }), (request) =>
		signIn(request.body, request.ip),
	);

	app.post("/sign-out", forSignedIn(), async (request, reply) => {
		await endLogin(db, bearerHash(request));
		return reply.code(204).send();
	});

	app.get("/tenants", forSignedIn(), async ({ user }) => ({
		tenants: await tenantsOf(db, user.id, clock.now()),
	}));
}
