const { withApplicationXml } = require("./applicationXml.cjs");

function policy({ allowsCleartext, authorities }) {
	return {
		"network-security-config": {
			"base-config": {
				$: { cleartextTrafficPermitted: allowsCleartext },
				"trust-anchors": { certificates: authorities.map((src) => ({ $: { src } })) },
			},
		},
	};
}

/** Only a debug build may use HTTP, for Metro, or trust a certificate that was installed by hand. */
module.exports = function withAndroidHttpsOnly(config) {
	return withApplicationXml(config, {
		attribute: "android:networkSecurityConfig",
		name: "network_security_config",
		bySourceSet: {
			main: policy({ allowsCleartext: false, authorities: ["system"] }),
			debug: policy({ allowsCleartext: true, authorities: ["system", "user"] }),
		},
	});
};
