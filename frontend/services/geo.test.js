import { startPhone } from "../jest/startPhone.js";

const TYPED_PICKUP = { address: "14 Kirkstall Lane", lat: null, lng: null };
const MATCH = { status: 200, data: { address: "Kirkstall Lane, Leeds", lat: 53.8, lng: -1.6 } };

test("gives a typed address coordinates and keeps its words", async () => {
	const phone = await startPhone();
	phone.server.intercept = ({ url }) => (url === "/geo/search" ? MATCH : null);

	const id = await phone.createMission({ pickup: TYPED_PICKUP });

	expect((await phone.getMission(id)).pickup).toEqual({ ...TYPED_PICKUP, lat: 53.8, lng: -1.6 });
});

test("looks up an unknown address once", async () => {
	const phone = await startPhone();
	await phone.createMission({ pickup: TYPED_PICKUP });

	await phone.settle();

	expect(phone.server.listRequests("/geo/search")).toHaveLength(1);
});
